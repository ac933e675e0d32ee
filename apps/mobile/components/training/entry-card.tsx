import { TRAINING_TYPE_LABELS, type LocalDate, type TrainingType } from '@shot-analysis/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, IconButton, Text, Touchable, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { LogEntry } from '@/services/training/training-log';
import { dayLabel } from '@/utils/training-words';

const ICONS: Record<TrainingType, IconName> = { form_work: 'body-outline', basketball_time: 'basketball-outline' };

interface EntryCardProps {
  entry: LogEntry;
  today: LocalDate;
  onEdit: (entry: LogEntry) => void;
  onDelete?: (entry: LogEntry) => void;
}

export const EntryCard = memo(function EntryCard({ entry, today, onEdit, onDelete }: EntryCardProps) {
  const type = TRAINING_TYPE_LABELS[entry.type];
  const minutes = `${entry.minutes} min`;
  const day = dayLabel(entry.date, today);
  const status = entry.refusal ? 'Needs fixing' : entry.pending ? 'Pending' : null;

  return (
    <Card style={styles.card}>
      <Touchable
        feedback="card"
        accessibilityHint="Edits this entry"
        onPress={() => onEdit(entry)}
        style={[styles.body, !onDelete && styles.fullWidth]}
      >
        <View style={styles.summary}>
          <Icon name={ICONS[entry.type]} />
          <View style={styles.words}>
            <Text weight="medium">{type}</Text>
            <View style={styles.dayRow}>
              <Text variant="detail" tone="muted">
                {day}
              </Text>
              {status && <Badge label={status} tone={entry.refusal ? 'red' : 'amber'} />}
            </View>
          </View>
          <Text variant="row" weight="bold">
            {minutes}
          </Text>
        </View>
        {entry.notes ? <Text numberOfLines={4}>{entry.notes}</Text> : null}
        {entry.refusal ? (
          <Text variant="detail" tone="red">
            {entry.refusal} Tap to fix it.
          </Text>
        ) : null}
      </Touchable>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          label={`Delete ${type}, ${minutes}, ${day}`}
          tone="muted"
          onPress={() => onDelete(entry)}
          style={styles.delete}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 0, paddingHorizontal: 0 },
  body: { flex: 1, gap: SPACE.sm, paddingVertical: 14, paddingLeft: SPACE.lg },
  fullWidth: { paddingRight: SPACE.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  dayRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, minHeight: 22 },
  delete: { width: 52, height: 74 },
});
