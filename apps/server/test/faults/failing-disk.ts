/**
 * Loaded into each server process of the fault run. While the file named by DISK_FAULT_FILE holds an error code,
 * writes to the data folder fail with it half-way; with EIO, reads and removals of stored files fail too.
 */
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

function faultAt(path: unknown, isWrite: boolean): Error | undefined {
  const code = fs.readFileSync(process.env.DISK_FAULT_FILE!, 'utf8');
  const folder = `${process.env.DATA_DIR}/${isWrite ? '' : 'files/'}`;
  if (!code || !String(path).startsWith(folder) || (!isWrite && code !== 'EIO')) return undefined;
  return Object.assign(new Error(`${code}: injected fault, ${path}`), { code });
}

const real = { ...fs.promises };

fs.promises.copyFile = async (from, to) => {
  const fault = faultAt(to, true);
  await real.copyFile(from, to);
  if (fault) await real.truncate(to, 100).then(() => Promise.reject(fault));
};

fs.promises.open = async (path, flags, mode) => {
  const fault = faultAt(path, flags === 'w');
  if (fault && flags !== 'w') throw fault;
  const file = await real.open(path, flags, mode);
  if (fault) file.writeFile = () => Promise.reject(fault);
  return file;
};

fs.promises.rm = (path, options) => {
  const fault = faultAt(path, false);
  return fault ? Promise.reject(fault) : real.rm(path, options);
};

syncBuiltinESMExports();
