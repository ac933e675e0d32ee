import { planInForce, PLANS, type Credits } from '@shot-analysis/core';
import { router } from 'expo-router';
import { Section, SettingsRow } from '@/components/ui';
import { useShopActions } from '@/hooks/use-shop';
import { confirm } from '@/store/confirmation';
import { usePurchases } from '@/store/purchases';
import { formatPlanDate } from '@/utils/credit-words';

function describeCancellation({ status, nextPlan, periodEnd }: Credits): string {
  if (status === 'grace') return 'The grace period ends now. Your tokens and past analyses stay.';
  const after = nextPlan ? `, and then the time you have paid for on ${PLANS[nextPlan].name}` : '';
  return `You keep it until ${formatPlanDate(periodEnd)}${after}. Your tokens and past analyses stay.`;
}

/** `open` is false while offline, and where the server takes no purchases. */
export function ManageSection({ credits, open }: { credits: Credits; open: boolean }) {
  const { restore, setRenewal } = useShopActions();
  const task = usePurchases((state) => state.task);
  const renewal = planInForce(credits) ? credits.renewal : 'none';
  const storeRow = { chevron: false, disabled: !open || task !== null };

  async function askToCancel() {
    const question = { title: 'Cancel your plan?', confirmLabel: 'Cancel plan', cancelLabel: 'Keep plan' };
    if (await confirm({ ...question, message: describeCancellation(credits) })) await setRenewal(false);
  }

  return (
    <Section title="Your purchases" flush>
      <SettingsRow
        label="Credit history"
        detail="Every purchase, analysis and refund"
        onPress={() => router.push('/credit-history')}
      />
      <SettingsRow label="Restore purchases" busy={task === 'restore'} onPress={restore} {...storeRow} />
      {renewal === 'cancelled' && (
        <SettingsRow label="Resume plan" busy={task === 'renewal'} onPress={() => setRenewal(true)} {...storeRow} />
      )}
      {renewal === 'automatic' && (
        <SettingsRow label="Cancel plan" destructive busy={task === 'renewal'} onPress={askToCancel} {...storeRow} />
      )}
    </Section>
  );
}
