import { PLANS, type CreditEntry } from '@shot-analysis/core';
import { countTokens, formatPlanDate } from '@/utils/credit-words';
import { countAnalyses } from '@/utils/words';

function describeOutcome({ analysis }: CreditEntry): string {
  if (!analysis) return 'since deleted';
  if (analysis.status === 'done') return `scored ${analysis.overallScore}`;
  return analysis.status === 'refunded' ? 'failed and refunded' : 'in progress';
}

/** One row of the ledger, in words that a parent can follow. */
export function describeEntry(entry: CreditEntry): { title: string; detail: string } {
  const { account, reason, amount, plan } = entry;
  const team = entry.teamName ?? 'a deleted team';
  const credit = { plan: 'Plan analysis', token: 'Token', grant: `Team credit from ${team}`, team: '' }[account];

  switch (reason) {
    case 'purchase':
    case 'gift': {
      const got = reason === 'purchase' ? 'Bought' : 'Gift:';
      if (plan) return { title: `${got} ${PLANS[plan].name} plan`, detail: `Until ${formatPlanDate(entry.paidUntil)}` };
      if (account === 'token') return { title: `${got} ${countTokens(amount)}`, detail: 'Tokens never expire' };
      return { title: `${got} ${countAnalyses(amount)}`, detail: `For the balance of ${team}` };
    }
    case 'spend':
      return { title: `Analysis, ${describeOutcome(entry)}`, detail: credit };
    case 'refund':
      if (amount === 0)
        return { title: 'Analysis failed', detail: 'Its team was deleted, and the credit went with it' };
      return {
        title: 'Refund for a failed analysis',
        detail: account === 'team' ? `Went back to ${team}, which you had left` : credit,
      };
    case 'assign':
      return account === 'team'
        ? { title: 'Assigned to players', detail: `From the balance of ${team}` }
        : { title: 'From your coach', detail: credit };
    case 'return':
      return { title: 'Returned on leaving', detail: credit };
    case 'close':
      return { title: 'Team deleted', detail: 'Its unused credits went with it' };
  }
}
