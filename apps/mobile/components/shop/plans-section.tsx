import { PAID_PLANS, PLANS, type Credits, type PaidPlan } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Section, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { formatPrice } from '@/utils/credit-words';
import { useBuyButton, type Checkout } from './checkout';
import { offerFor } from './plan-offer';

interface PlansProps {
  credits: Credits;
  checkout: Checkout;
}

export function PlansSection(props: PlansProps) {
  return (
    <Section title="Plans">
      {PAID_PLANS.map((plan) => (
        <PlanCard key={plan} plan={plan} {...props} />
      ))}
      <Text variant="detail" tone="muted">
        Both plans include full shot history, weekly streaks and the training log. They renew monthly until you cancel.
        Weeks start on Monday, and months on the 1st.
      </Text>
    </Section>
  );
}

function PlanCard({ plan, credits, checkout }: PlansProps & { plan: PaidPlan }) {
  const { name, productId, perWeek, perMonth } = PLANS[plan];
  const button = useBuyButton(checkout, productId);
  const product = checkout.products.find((candidate) => candidate.productId === productId);
  if (!product) return null;

  const { badge, action, note } = offerFor(plan, credits);
  const gold = plan === 'pro';
  const main = gold ? 'onGold' : 'ink';
  const minor = gold ? 'onGold' : 'muted';
  return (
    <Card role="group" aria-label={`${name} plan`} variant={gold ? 'gold' : 'flat'} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.terms}>
          <View style={styles.name}>
            <Text variant="score" tone={main}>
              {name}
            </Text>
            {badge && <Badge label={badge} tone={main} />}
          </View>
          <Text weight="medium" tone={main}>
            {perWeek} analyses a week
          </Text>
          <Text variant="detail" tone={minor}>
            Up to {perMonth} a month, no rollover
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="score" tone={main}>
            {formatPrice(product.price, product.currency)}
          </Text>
          <Text variant="detail" tone={minor}>
            a month
          </Text>
        </View>
      </View>
      {action && <Button label={action} variant={gold ? 'onGold' : 'primary'} compact {...button} />}
      {note && (
        <Text variant="detail" tone={minor} center={Boolean(action)}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  top: { flexDirection: 'row', gap: SPACE.md, marginBottom: SPACE.xs },
  terms: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  price: { alignItems: 'flex-end' },
});
