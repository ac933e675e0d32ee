import {
  EVENT_KIND_LABELS,
  RSVP_ANSWERS,
  RSVP_LABELS,
  rsvpClosedReason,
  type RsvpAnswer,
  type TeamEvent,
} from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconButton, Text, ToggleGroup } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { answerEvent } from '@/hooks/use-schedule';
import { describeSpan } from './wording';

const ANSWERS = RSVP_ANSWERS.map((value) => ({ value, label: RSVP_LABELS[value] }));

interface EventCardProps {
  event: TeamEvent;
  /** On the server's clock. */
  now: Date;
  onEdit?: () => void;
}

export function EventCard({ event, now, onEdit }: EventCardProps) {
  const online = useOnline();
  const rsvp = useAction((answer: RsvpAnswer) => answerEvent(event, answer));
  const closedReason = rsvpClosedReason(event, now);
  const struck = event.canceled && styles.struck;

  return (
    <Card role="group" aria-label={event.title} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Badge
            label={event.canceled ? 'Cancelled' : EVENT_KIND_LABELS[event.kind]}
            tone={event.canceled ? 'red' : 'muted'}
          />
          <Text variant="title" weight="bold" style={struck}>
            {event.title}
          </Text>
          <Text style={struck}>{describeSpan(event)}</Text>
          {event.location ? (
            <Text tone="muted" style={struck}>
              {event.location}
            </Text>
          ) : null}
        </View>
        {onEdit && (
          <IconButton icon="create-outline" label={`Edit ${event.title}`} onPress={onEdit} style={styles.edit} />
        )}
      </View>
      <ToggleGroup
        label="Your answer"
        hideLabel
        options={ANSWERS}
        value={event.myAnswer}
        busyValue={rsvp.isPending ? rsvp.variables : undefined}
        disabled={!online || closedReason !== null}
        hint={closedReason ?? undefined}
        onChange={(answer) => !rsvp.isPending && rsvp.mutate(answer)}
      />
      <Answers event={event} />
    </Card>
  );
}

function Answers({ event: { counts, rsvps } }: { event: TeamEvent }) {
  const namesFor = (answer: RsvpAnswer) =>
    rsvps?.filter((rsvp) => rsvp.answer === answer).map((rsvp) => rsvp.displayName);
  return (
    <View>
      <Text variant="detail" weight="medium">
        {RSVP_ANSWERS.map((answer) => `${counts[answer]} ${RSVP_LABELS[answer].toLowerCase()}`).join(' · ')}
      </Text>
      {RSVP_ANSWERS.filter((answer) => rsvps && counts[answer] > 0).map((answer) => (
        <Text key={answer} variant="detail" tone="muted">
          {RSVP_LABELS[answer]}: {namesFor(answer)?.join(', ')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  edit: { marginTop: -SPACE.sm, marginRight: -SPACE.sm },
  struck: { textDecorationLine: 'line-through' },
});
