import { withGiftedMonths, type PaidPlan } from '@shot-analysis/core';
import { lockUserIfPresent } from '../accounts/users.ts';
import { transact, type Transaction } from '../platform/database.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Services } from '../platform/services.ts';
import { addPlanTime, readEntitlement } from './entitlements.ts';
import { record } from './ledger.ts';
import { lockTeamBalance } from './team-credits.ts';

export interface Gift {
  tokens?: number;
  plan?: { plan: PaidPlan; months: number };
  team?: { teamId: string; count: number };
}

/** The operator's way to give credits: all or nothing, and in the user's credit history like any purchase. */
export function giveCredits({ db, clock }: Services, userId: string, gift: Gift) {
  return transact(db, async (tx) => {
    if (!(await lockUserIfPresent(tx, userId))) throw new OperatorError('That account has just been deleted.');
    const now = clock.now();
    return {
      tokenBalance: gift.tokens && (await giveTokens(tx, userId, gift.tokens, now)),
      paidUntil: gift.plan && (await givePlan(tx, userId, gift.plan, now)),
      teamBalance: gift.team && (await giveToTeam(tx, userId, gift.team, now)),
    };
  });
}

async function giveTokens(tx: Transaction, userId: string, amount: number, now: Date) {
  await record(tx, now, { account: 'token', userId, reason: 'gift', amount });
  return (await readEntitlement(tx, userId)).tokenBalance;
}

function givePlan(tx: Transaction, userId: string, { plan, months }: Required<Gift>['plan'], now: Date) {
  return addPlanTime(tx, { userId, plan, reason: 'gift' }, now, (held) => withGiftedMonths(held, plan, months, now));
}

async function giveToTeam(tx: Transaction, userId: string, { teamId, count }: Required<Gift>['team'], now: Date) {
  const balance = await lockTeamBalance(tx, teamId);
  if (balance === undefined) throw new OperatorError('That team has just been deleted.');
  await record(tx, now, { account: 'team', teamId, userId, reason: 'gift', amount: count });
  return balance + count;
}
