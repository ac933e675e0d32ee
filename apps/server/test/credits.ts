import { sql } from 'drizzle-orm';
import { queueAnalysis } from '../src/analyses/confirm.ts';
import { analyses } from '../src/analyses/tables.ts';
import { onlyRow } from '../src/platform/database.ts';
import type { Services } from '../src/platform/services.ts';
import { succeeded, type ApiClient } from './api-client.ts';

export const creditsOf = (user: ApiClient) => succeeded(user.get('/me/credits'));

/** An upload that is ready to be queued. It has no file, so no worker may be running. */
export async function insertUpload({ db, clock }: Services, userId: string): Promise<string> {
  const upload = { userId, statusHistory: [], durationSec: 8, sizeBytes: 1, createdAt: clock.now() };
  const inserted = db.insert(analyses).values({ ...upload, status: 'uploading' });
  return onlyRow(await inserted.returning({ id: analyses.id })).id;
}

/** Spends credits through the real confirmation, in the usual order, and returns the analyses' ids. */
export async function spendCredits({ services }: { services: Services }, user: { id: string }, count = 1) {
  const ids: string[] = [];
  while (ids.length < count) {
    const id = await insertUpload(services, user.id);
    await queueAnalysis(services, user.id, id, { durationSec: 8 });
    ids.push(id);
  }
  return ids;
}

/** Every balance that is negative or differs from the sum of its ledger rows. What was deleted must sum to 0. */
export async function unbalancedAccounts({ db }: Services) {
  const { rows } = await db.execute(sql`
    select account, user_id, team_id, sum(booked) as booked, sum(held) as held
    from (
      select account, case when account <> 'team' then user_id end as user_id, team_id, amount as booked, 0 as held
        from credit_ledger where account <> 'plan'
      union all select 'token', user_id, null, 0, token_balance from entitlements
      union all select 'grant', user_id, team_id, 0, grant_balance from memberships
      union all select 'team', null, id, 0, analysis_balance from teams
    ) as amounts
    group by account, user_id, team_id
    having sum(booked) <> sum(held) or sum(held) < 0`);
  return rows;
}
