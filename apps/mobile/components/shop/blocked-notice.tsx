import { analysesLeft, type Credits } from '@shot-analysis/core';
import { StyleSheet } from 'react-native';
import { Banner, Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { describeAllowance } from '@/utils/credit-words';
import { countAnalyses } from '@/utils/words';

interface BlockedNoticeProps {
  credits: Credits;
  canBuy: boolean;
  onContinue: () => void;
}

/** Why a player was sent to Shop, and the way on. */
export function BlockedNotice({ credits, canBuy, onContinue }: BlockedNoticeProps) {
  const left = analysesLeft(credits);
  // A refund, a coach's grant or a new week can lift the block while Shop is open.
  if (left > 0) {
    return (
      <Banner
        icon="checkmark-circle-outline"
        tone="green"
        title={`You have ${countAnalyses(left)}`}
        action={{ label: 'Continue', onPress: onContinue }}
      />
    );
  }
  return (
    <Card role="alert" style={styles.card}>
      <Text variant="score">No analyses left</Text>
      <Text>{describeAllowance(credits)}</Text>
      {canBuy && <Text tone="muted">Buy a token to analyse your shot now.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
