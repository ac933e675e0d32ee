import { resolve } from 'node:path';
import { Command } from 'commander';
import { restoreBackup } from '../backup/restore-backup.ts';
import { writeBackup } from '../backup/write-backup.ts';
import { withServices } from './with-services.ts';

export const backupCommand = new Command('backup')
  .description('copy all records and videos into a new folder; the server can keep running')
  .argument('<folder>')
  .action((folder: string) =>
    withServices(async (services) => {
      const { files } = await writeBackup(services, resolve(folder));
      console.log(`Backed up the database and ${files.length} files to ${resolve(folder)}.`);
    }),
  );

export const restoreCommand = new Command('restore')
  .description('fill an unused database and its storage from a backup; run it before starting the server')
  .argument('<folder>')
  .action((folder: string) =>
    withServices(async (services) => {
      const { files, createdAt } = await restoreBackup(services, resolve(folder));
      console.log(`Restored the database and ${files.length} files as they were at ${createdAt}.`);
    }),
  );
