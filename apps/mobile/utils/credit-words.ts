import { CATALOGUE, planInForce, PLANS, type Credits, type ProductId, type UsableSource } from '@shot-analysis/core';
import dayjs from 'dayjs';
import { countOf, timeOfDay } from './words';

export const countTokens = (count: number) => countOf(count, 'token');

export const formatPlanDate = (instant: string | null) => dayjs(instant).format('MMM D, YYYY');

/** Counts reset at midnight, except just after a change of time zone; then the time is given too. */
function formatReset(instant: string): string {
  const moment = dayjs(instant);
  const day = moment.format('dddd, MMM D');
  return moment.isSame(moment.startOf('day')) ? day : `${day} at ${timeOfDay(instant)}`;
}

/** Which cap binds and when it resets, or why no plan is paying. */
export function describeAllowance(credits: Credits): string {
  const { weekLeft, bindingCap, capLiftsAt } = credits;
  const plan = planInForce(credits);
  if (!plan) {
    return credits.plan === 'none'
      ? 'You have no plan. One token pays for one analysis.'
      : `Your ${PLANS[credits.plan].name} plan has ended. Tokens work without one.`;
  }

  const { perWeek, perMonth } = PLANS[plan];
  const cap = bindingCap === 'month' ? `monthly cap of ${perMonth}` : `weekly cap of ${perWeek}`;
  if (weekLeft === 0) {
    const lifts = capLiftsAt ? `It lifts on ${formatReset(capLiftsAt)}.` : 'Your plan ends before it lifts.';
    return `You've reached your ${cap}. ${lifts}`;
  }
  return bindingCap === 'month'
    ? `Your ${cap} leaves ${weekLeft}. It resets on ${formatReset(credits.monthResetsAt)}.`
    : `Your ${cap} resets on ${formatReset(credits.weekResetsAt)}.`;
}

/** What happens next to a plan, current or past. */
export function describeRenewal({ plan, status, renewal, nextPlan, periodEnd, graceEndsAt }: Credits): string {
  const end = formatPlanDate(periodEnd);
  if (status === 'expired') return `Ended on ${end}. Your past analyses stay in History.`;
  if (status === 'grace') {
    return `The renewal due on ${end} didn't go through. You keep full service until ${formatPlanDate(graceEndsAt)}.`;
  }
  const cancelled = renewal === 'cancelled' ? 'Cancelled. ' : '';
  if (nextPlan && plan !== 'none') return `${cancelled}Changes to ${PLANS[nextPlan].name} on ${end}.`;
  return renewal === 'automatic' ? `Renews on ${end}.` : `${cancelled}Ends on ${end} and won't renew.`;
}

export function nameSource({ creditSource, teamName }: UsableSource): string {
  return { plan: 'Plan', team: `Team: ${teamName}`, token: 'Token' }[creditSource];
}

export function nameProduct(productId: ProductId): string {
  const product = CATALOGUE[productId];
  if (product.kind === 'subscription') return `${PLANS[product.plan].name} plan`;
  return product.kind === 'tokens' ? countTokens(product.quantity) : `${product.quantity} team analyses`;
}

export function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
}
