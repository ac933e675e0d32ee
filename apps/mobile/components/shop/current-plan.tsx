import { PLANS, type Credits } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { describeRenewal } from '@/utils/credit-words';

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'green' },
  grace: { label: 'Grace period', tone: 'amber' },
  expired: { label: 'Expired', tone: 'muted' },
} as const;

/** The plan and its renewal state. Draws nothing for someone who never had a plan. */
export function CurrentPlan({ credits }: { credits: Credits }) {
  if (credits.plan === 'none') return null;
  return (
    <Card role="group" aria-label="Your plan">
      <View style={styles.top}>
        <Text variant="row" weight="bold">
          {PLANS[credits.plan].name} plan
        </Text>
        <Badge {...STATUS_BADGES[credits.status]} />
      </View>
      <Text variant="detail" tone="muted">
        {describeRenewal(credits)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
