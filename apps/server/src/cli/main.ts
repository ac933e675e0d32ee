#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { OperatorError } from '../platform/operator-error.ts';

/** Only the command that was asked for is loaded: `analyze` has no use for the server's libraries. */
const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./serve.ts')).serveCommand,
  worker: async () => (await import('./worker.ts')).workerCommand,
  analyze: async () => (await import('./analyze.ts')).analyzeCommand,
  grant: async () => (await import('./grant.ts')).grantCommand,
  'reset-password': async () => (await import('./reset-password.ts')).resetPasswordCommand,
  backup: async () => (await import('./backup.ts')).backupCommand,
  restore: async () => (await import('./backup.ts')).restoreCommand,
};

const program = new Command('shot-analysis')
  .description('Basketball shot analysis: server, worker and tools')
  .version(version);
const asked = Object.entries(COMMANDS).filter(([name]) => name === process.argv[2]);
for (const [, load] of asked.length > 0 ? asked : Object.entries(COMMANDS)) program.addCommand(await load());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
