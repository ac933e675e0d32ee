import { rankMembers, STANDINGS_WINDOW_DAYS, type LeaderboardRow, type Ranking } from '@shot-analysis/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, EmptyState, List, QueryState, Text, ToggleGroup, type Option } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useRoster } from '@/hooks/use-teams';
import { themedStyles } from '@/hooks/use-theme';
import { useUser } from '@/store/session';
import { describeChange } from './wording';

const RANKINGS: Option<Ranking>[] = [
  { value: 'best', label: 'Best score' },
  { value: 'improvement', label: 'Improvement' },
];

const MEANING: Record<Ranking, string> = {
  best: `The best score of the last ${STANDINGS_WINDOW_DAYS} days, since joining.`,
  improvement: `The latest score minus the first of the last ${STANDINGS_WINDOW_DAYS} days, since joining.`,
};

const HOW_TO_APPEAR: Record<Ranking, string> = {
  best: 'Analyse a shot to appear here.',
  improvement: 'Analyse two shots to appear here.',
};

export function Leaderboard({ teamId }: { teamId: string }) {
  const roster = useRoster(teamId);
  const [by, setBy] = useState<Ranking>('best');

  return (
    <List
      ruled
      onRefresh={roster.refetch}
      data={roster.data && rankMembers(roster.data, by)}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <RankRow row={item} by={by} />}
      ListHeaderComponent={
        <ToggleGroup label="Rank by" hideLabel options={RANKINGS} value={by} onChange={setBy} hint={MEANING[by]} />
      }
      ListEmptyComponent={
        roster.data ? (
          <EmptyState icon="podium-outline" title="Nobody is ranked yet" message={HOW_TO_APPEAR[by]} />
        ) : (
          <QueryState query={roster} />
        )
      }
    />
  );
}

function RankRow({ row: { rank, userId, displayName, value }, by }: { row: LeaderboardRow; by: Ranking }) {
  const styles = useStyles();
  const weight = useUser().id === userId ? 'bold' : 'regular';
  const { text, tone } = by === 'best' ? { text: `${value}`, tone: 'ink' as const } : describeChange(value);
  return (
    <View accessible role="group" aria-label={`Rank ${rank}, ${displayName}, ${text}`} style={styles.row}>
      <Text weight={weight} center style={styles.rank}>
        {rank}
      </Text>
      <Avatar name={displayName} size={28} />
      <Text weight={weight} numberOfLines={2} style={styles.name}>
        {displayName}
      </Text>
      <Text variant="row" weight="bold" tone={tone} center style={styles.figure}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 60,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  rank: { minWidth: 40 },
  // Without a least width, a browser lets one long word push the figure off the screen.
  name: { flex: 1, minWidth: 0 },
  figure: { minWidth: 70 },
}));
