import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { SESSION_ENDED_CHANNEL } from '../accounts/sessions.ts';
import { SECOND } from '../platform/clock.ts';
import { repeat } from '../platform/repeat.ts';
import type { Services } from '../platform/services.ts';
import { ADAPTER_CHANNEL } from '../teams/announce.ts';

const PATIENCE = 15 * SECOND;

interface LinkHandlers {
  onSessionEnded(sessionId: string): void;
  /** What is announced from now until the link is up again never reaches this process. */
  onLost(): void;
}

/**
 * Joins this process to the others through socket.io's PostgreSQL adapter. The adapter reconnects by itself, but tells
 * nobody that it was deaf for a while and never returns a dead connection to its pool. So it listens on a connection
 * that is opened and watched here.
 */
export function linkProcesses({ db, databaseUrl, log }: Services, { onSessionEnded, onLost }: LinkHandlers) {
  let connection: pg.Client | null = null;
  let isUp = false;
  let isClosed = false;
  let firstAttempt: Promise<unknown> | undefined;

  async function listen() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: PATIENCE,
      query_timeout: PATIENCE,
    });
    connection = client;
    const forget = () => {
      if (connection !== client) return;
      connection = null;
      isUp = false;
      onLost();
    };
    client.on('error', (err) => log.warn({ err }, 'chat lost its database connection'));
    client.on('end', forget);
    client.on('notification', ({ channel, payload }) => {
      if (channel === SESSION_ENDED_CHANNEL && payload) onSessionEnded(payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${SESSION_ENDED_CHANNEL}; listen "${ADAPTER_CHANNEL}"`);
    } catch (error) {
      forget();
      void client.end();
      throw error;
    }
    isUp = true;
    return Object.assign(client, { release() {} });
  }

  const pool = {
    query: db.$client.query.bind(db.$client),
    connect() {
      // After one failure the adapter can ask twice, and a second listener would deliver everything twice.
      if (connection || isClosed) return new Promise(() => {});
      const attempt = listen();
      firstAttempt ??= attempt;
      return attempt;
    },
  } as pg.Pool;

  // A connection that only listens would never notice that the network has dropped it.
  const stopChecking = repeat('Checking the chat connection', PATIENCE, log, async () => {
    const client = isUp ? connection : null;
    await client?.query('select 1').catch(() => client.end());
  });

  return {
    // The adapter's errors concern only its heartbeats, and the session notices that it cannot read.
    adapter: createAdapter(pool, { errorHandler: (err) => log.trace({ err }, 'socket adapter') }),
    isUp: () => isUp,
    ready: () => firstAttempt,
    async close() {
      isClosed = true;
      await Promise.all([stopChecking(), connection?.end()]);
    },
  };
}
