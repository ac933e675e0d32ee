import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';

export type Log = Logger;

/** Only named fields are kept: a failed query carries its parameters, and a driver error its connection. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return { message: error.message, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLog(level: Config['logLevel'], destination?: { write(line: string): void }): Log {
  const serializers = {
    err: describeError,
    // The query string is dropped because it holds the signature of a media link.
    req: (request: { method: string; url: string }) => ({ method: request.method, path: request.url.split('?')[0] }),
  };
  return pino({ level, serializers }, destination);
}
