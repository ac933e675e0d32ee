import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { OperatorError } from './operator-error.ts';

/** Debian and Homebrew keep PostgreSQL's programs off PATH, in a folder for each major version. */
const VERSIONED_HOMES = [
  { parent: '/usr/lib/postgresql', prefix: '' },
  { parent: '/opt/homebrew/opt', prefix: 'postgresql@' },
  { parent: '/usr/local/opt', prefix: 'postgresql@' },
];

/** The path of one of PostgreSQL's programs: of `majorVersion` if it is installed, else the newest. */
export function findPostgresProgram(program: string, majorVersion?: string): string | undefined {
  const versioned = VERSIONED_HOMES.filter(({ parent }) => existsSync(parent))
    .flatMap(({ parent, prefix }) =>
      readdirSync(parent)
        .filter((name) => name.startsWith(prefix))
        .map((name) => ({ version: name.slice(prefix.length), folder: join(parent, name, 'bin') })),
    )
    .sort((a, b) => Number(b.version === majorVersion) - Number(a.version === majorVersion) || +b.version - +a.version);
  const candidates = [...versioned.map(({ folder }) => folder), ...(process.env.PATH ?? '').split(delimiter)];
  return candidates.map((folder) => join(folder, program)).find((path) => existsSync(path));
}

export function postgresProgram(name: string, majorVersion?: string): string {
  const path = findPostgresProgram(name, majorVersion);
  if (!path) throw new OperatorError(`PostgreSQL's ${name} was not found. Install PostgreSQL.`);
  return path;
}
