import type { Credits } from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { FigureStrip, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { describeAllowance } from '@/utils/credit-words';

/** What can be used now, and under it which cap binds and when it resets. `bare` leaves that line out. */
export function CreditsStrip({ credits, bare }: { credits: Credits; bare?: boolean }) {
  const fromTeams = credits.grants.reduce((sum, grant) => sum + grant.balance, 0);
  const figures = [
    { label: 'Left this week', value: credits.weekLeft },
    { label: 'Left this month', value: credits.monthLeft },
    ...(fromTeams > 0 ? [{ label: 'From teams', value: fromTeams }] : []),
    { label: 'Tokens', value: credits.tokenBalance },
  ];
  return (
    <View style={styles.block}>
      <FigureStrip figures={figures} />
      {!bare && (
        <Text variant="detail" tone="muted" center>
          {describeAllowance(credits)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.sm } });
