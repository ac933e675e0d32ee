import { serverInfoSchema } from '@shot-analysis/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { PUBLIC } from './require-sign-in.ts';
import type { Routes } from './route-types.ts';

export const statusRoutes: Routes = (api, { db, config }) => {
  api.get(
    '/health',
    {
      ...PUBLIC,
      logLevel: 'warn',
      schema: { summary: 'Whether the server is ready', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw new ApiError(503, 'unavailable', 'The server cannot reach its database.');
      });
      return { status: 'ok' as const };
    },
  );

  api.get(
    '/info',
    { ...PUBLIC, schema: { summary: "The operator's public settings", response: { 200: serverInfoSchema } } },
    async () => ({
      contactEmail: config.contactEmail,
      purchases: config.testPurchases ? ('test' as const) : ('unavailable' as const),
    }),
  );
};
