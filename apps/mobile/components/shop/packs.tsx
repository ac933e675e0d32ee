import { CATALOGUE, type ProductKind, type Team } from '@shot-analysis/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button, Card, DropDown, Section, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { StoreProduct } from '@/services/billing/billing';
import { formatPrice, nameProduct } from '@/utils/credit-words';
import { countAnalyses } from '@/utils/words';
import { useBuyButton, type Checkout } from './checkout';

export function TokensSection({ owned, checkout }: { owned: number; checkout: Checkout }) {
  return (
    <Section title="Tokens" aside={`You have ${owned}`}>
      <Packs kind="tokens" checkout={checkout} />
      <Text variant="detail" tone="muted">
        One token is one analysis, with or without a plan, and it never expires. If a clip can&apos;t be scored, you get
        the token back.
      </Text>
    </Section>
  );
}

interface TeamPacksProps {
  teams: Team[];
  checkout: Checkout;
  scrollTo: (y: number) => void;
}

/** Draws nothing for someone who coaches no team. `/shop?team=ID` opens Shop here, with that team chosen. */
export function TeamPacksSection({ teams, checkout, scrollTo }: TeamPacksProps) {
  const askedId = useLocalSearchParams<{ team?: string }>().team;
  const [chosenId, setChosenId] = useState<string>();
  const team = teams.find(({ id }) => id === chosenId) ?? teams[0];
  if (!team) return null;

  function arrive({ nativeEvent }: LayoutChangeEvent) {
    if (!askedId) return;
    setChosenId(askedId);
    scrollTo(nativeEvent.layout.y);
    router.setParams({ team: undefined });
  }

  return (
    // A tab stays mounted, so it takes a new key to be laid out again.
    <View key={askedId} onLayout={arrive}>
      <Section title="Team packs">
        {teams.length > 1 && (
          <DropDown
            label="Team"
            options={teams.map(({ id, name }) => ({ value: id, label: name }))}
            value={team.id}
            onChange={setChosenId}
          />
        )}
        <Text variant="detail" tone="muted">
          {team.name} has {countAnalyses(team.analysisBalance ?? 0)} to assign. A pack adds to that balance.
        </Text>
        <Packs kind="team_pack" teamId={team.id} checkout={checkout} />
      </Section>
    </View>
  );
}

interface PackProps {
  checkout: Checkout;
  teamId?: string;
}

function Packs({ kind, ...props }: PackProps & { kind: ProductKind }) {
  return props.checkout.products
    .filter(({ productId }) => CATALOGUE[productId].kind === kind)
    .sort((a, b) => CATALOGUE[a.productId].quantity - CATALOGUE[b.productId].quantity)
    .map((product) => <PackCard key={product.productId} product={product} {...props} />);
}

function PackCard({
  product: { productId, price, currency },
  checkout,
  teamId,
}: PackProps & { product: StoreProduct }) {
  const button = useBuyButton(checkout, productId, teamId);
  const name = nameProduct(productId);
  const total = formatPrice(price, currency);
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="row" weight="bold">
          {name}
        </Text>
        <Text variant="detail" tone="muted">
          {formatPrice(price / CATALOGUE[productId].quantity, currency)} per analysis
        </Text>
      </View>
      <Button label={total} aria-label={`Buy ${name} for ${total}`} compact style={styles.buy} {...button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  buy: { minWidth: 88 },
});
