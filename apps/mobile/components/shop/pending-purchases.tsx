import { CATALOGUE, type Team } from '@shot-analysis/core';
import { StyleSheet } from 'react-native';
import { Banner, Button, Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useOnline } from '@/hooks/use-online';
import { useShopActions } from '@/hooks/use-shop';
import type { PendingPurchase } from '@/services/billing/purchase-queue';
import { confirm } from '@/store/confirmation';
import { usePurchases } from '@/store/purchases';
import { nameProduct } from '@/utils/credit-words';

/** Purchases that are paid for and that the server does not have yet. `teams` are those that the user coaches. */
export function PendingPurchases({ teams }: { teams: Team[] }) {
  const { pending, task } = usePurchases();
  // Every purchase is pending for a moment while it is being made.
  const stuck = pending.filter((purchase) => purchase.productId !== task);
  return stuck.map((purchase) =>
    purchase.refusal ? (
      <RefusedPurchase key={purchase.storeTransactionId} purchase={purchase} teams={teams} />
    ) : (
      <Banner
        key={purchase.storeTransactionId}
        icon="time-outline"
        tone="amber"
        title={`On its way: ${nameProduct(purchase.productId)}`}
        message="It is saved on this device, and is added as soon as the server answers."
      />
    ),
  );
}

function RefusedPurchase({ purchase, teams }: { purchase: PendingPurchase; teams: Team[] }) {
  const { resend, discard } = useShopActions();
  const online = useOnline();
  const name = nameProduct(purchase.productId);
  const retries =
    CATALOGUE[purchase.productId].kind === 'team_pack' && teams.length > 0
      ? teams.map((team) => ({ label: `Add to ${team.name}`, teamId: team.id }))
      : [{ label: 'Try again', teamId: purchase.teamId }];

  async function askToDiscard() {
    const message = `You won't get the ${name}. To get your money back, ask the store.`;
    if (await confirm({ title: 'Discard purchase?', message, confirmLabel: 'Discard' })) await discard(purchase);
  }

  return (
    <Card role="group" aria-label={`Not added: ${name}`} style={styles.card}>
      <Text weight="medium" tone="red">
        Not added: {name}
      </Text>
      <Text variant="detail" tone="muted">
        {purchase.refusal} The purchase is kept on this device.
      </Text>
      {retries.map(({ label, teamId }) => (
        <Button
          key={teamId ?? label}
          label={label}
          variant="outline"
          compact
          disabled={!online}
          onPress={() => resend({ ...purchase, teamId })}
        />
      ))}
      <Button label="Discard" variant="dangerLink" compact onPress={askToDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
