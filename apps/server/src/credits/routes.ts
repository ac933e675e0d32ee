import {
  creditEntrySchema,
  creditsSchema,
  pageQuerySchema,
  pageSchema,
  purchaseReportSchema,
  purchaseSchema,
  renewalChangeSchema,
} from '@shot-analysis/core';
import type { Routes } from '../http/route-types.ts';
import { transact } from '../platform/database.ts';
import { readBalances, type CreditHolder } from './balances.ts';
import { setRenewal } from './entitlements.ts';
import { listCreditHistory } from './history.ts';
import { reportPurchase } from './purchases.ts';
import { purchasesUnavailable } from './receipts.ts';

export const creditRoutes: Routes = (api, services) => {
  const { db, clock, config } = services;
  const creditsOf = async (user: CreditHolder) => (await readBalances(db, user, clock.now())).credits;

  api.get(
    '/me/credits',
    { schema: { summary: 'The plan, and what is left to spend', response: { 200: creditsSchema } } },
    ({ user }) => creditsOf(user),
  );

  api.get(
    '/me/credits/history',
    {
      schema: {
        summary: 'Every purchase, spend, refund and transfer, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(creditEntrySchema) },
      },
    },
    ({ user, query }) => listCreditHistory(db, user.id, query),
  );

  api.post(
    '/purchases',
    {
      schema: {
        summary: 'Report a purchase; a transaction id counts once',
        body: purchaseReportSchema,
        response: { 200: purchaseSchema },
      },
    },
    ({ user, body }) => reportPurchase(services, user.id, body),
  );

  api.put(
    '/me/credits/renewal',
    {
      schema: {
        summary: 'Cancel or resume a test plan',
        body: renewalChangeSchema,
        response: { 200: creditsSchema },
      },
    },
    async ({ user, body }) => {
      // With a real store, only the store can say whether it will charge again.
      if (!config.testPurchases) throw purchasesUnavailable();
      await transact(db, (tx) => setRenewal(tx, user.id, body.renews, clock.now()));
      return creditsOf(user);
    },
  );
};
