import { planInForce, PLANS, type Credits, type PaidPlan } from '@shot-analysis/core';
import { formatPlanDate } from '@/utils/credit-words';

interface PlanOffer {
  badge?: string;
  /** The label of the button that buys a month. Without one there is nothing to buy. */
  action?: string;
  /** When that month would start. */
  note?: string;
}

/** What buying `plan` would mean for this player. */
export function offerFor(plan: PaidPlan, credits: Credits): PlanOffer {
  const { name } = PLANS[plan];
  const current = planInForce(credits);
  const periodEnd = formatPlanDate(credits.periodEnd);
  const isDue = credits.status === 'grace';

  if (!current) return { action: `Get ${name}` };
  if (plan === credits.nextPlan) return { badge: 'Next', note: `Starts on ${periodEnd}.` };
  if (plan === current) {
    const badge = 'Current';
    if (isDue) return { badge, action: `Renew ${name}`, note: `Pays for the month from ${periodEnd}.` };
    if (credits.nextPlan) return { badge, action: `Stay on ${name}`, note: `Adds a month from ${periodEnd}.` };
    if (credits.renewal === 'none') return { badge, action: `Keep ${name}`, note: `Adds a month from ${periodEnd}.` };
    return { badge };
  }
  if (plan === 'pro') {
    return { action: `Upgrade to ${name}`, note: "Starts now. What you've used this week and month still counts." };
  }
  const starts = isDue ? `Pays for the month from ${periodEnd}.` : `Starts on ${periodEnd}. You keep Pro until then.`;
  return { action: `Switch to ${name}`, note: starts };
}
