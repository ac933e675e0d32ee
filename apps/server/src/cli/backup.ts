import { resolve } from 'node:path';
import { Command } from 'commander';
import { restoreBackup } from '../backup/restore-backup.ts';
import { writeBackup } from '../backup/write-backup.ts';
import { OperatorError } from '../platform/operator-error.ts';
import { withServices } from './with-services.ts';

export const backupCommand = new Command('backup')
  .description('copy all records and videos into a new folder; the server can keep running')
  .argument('<folder>')
  .action((folder: string) =>
    withServices(async (services) => {
      const { files, lostKeys } = await writeBackup(services, resolve(folder));
      console.log(`Backed up the database and ${files.length} files to ${resolve(folder)}.`);
      if (lostKeys.length === 0) return;
      const advice = 'Check DATA_DIR and the S3_ settings, or put them back from an earlier backup.';
      throw new OperatorError(
        `${lostKeys.join('\n')}\nThese files are not in storage, so the backup lacks them. ${advice}`,
      );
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
