import { createTestDatabase } from './shared-cluster.ts';
import { runCommand, startServe, tempFolder } from './processes.ts';

/** Runs the `restore` command into a new database and data folder, and serves the result. */
export async function serveFromBackup(backupFolder: string, settings: Record<string, string> = {}) {
  const [database, dataDir] = [await createTestDatabase({ empty: true }), tempFolder()];
  const env = { DATABASE_URL: database.url, DATA_DIR: dataDir.path, WORKERS: '0', ...settings };
  const restore = await runCommand(['restore', backupFolder], env);
  if (restore.failed) throw new Error(restore.all);
  const server = await startServe(env);
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await database.drop();
      dataDir.remove();
    },
  };
}
