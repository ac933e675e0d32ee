import type { ChatMessage } from '@shot-analysis/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Button, ErrorText, IconButton, Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { deleteMessage } from '@/hooks/use-chat';
import { themedStyles } from '@/hooks/use-theme';
import { markRefused, removeFromOutbox, type UnsentMessage } from '@/store/chat';
import { confirm } from '@/store/confirmation';
import { useUser } from '@/store/session';
import { describeSentAt } from './wording';

export function MessageRow({ message, canDelete }: { message: ChatMessage; canDelete: boolean }) {
  const deletion = useAction(async () => {
    const question = { title: 'Delete this message?', message: 'It disappears for everyone.', confirmLabel: 'Delete' };
    if (await confirm(question)) await deleteMessage(message);
  });
  const label = `Delete message from ${message.displayName}`;
  return (
    <Bubble name={message.displayName} text={message.text} status={describeSentAt(message.createdAt)} tone="muted">
      {canDelete && <IconButton icon="trash-outline" label={label} tone="muted" onPress={() => deletion.mutate()} />}
    </Bubble>
  );
}

export function UnsentRow({ message: { text, clientId, refusal } }: { message: UnsentMessage }) {
  const styles = useStyles();
  const status = refusal ? 'Not sent' : 'Sending…';
  return (
    <View style={styles.message}>
      <Bubble name={useUser().displayName} text={text} status={status} tone={refusal ? 'red' : 'amber'} />
      <ErrorText message={refusal} />
      {refusal ? (
        <View style={styles.line}>
          <Button label="Try again" variant="link" compact onPress={() => markRefused(clientId, undefined)} />
          <Button label="Discard" variant="dangerLink" compact onPress={() => removeFromOutbox(clientId)} />
        </View>
      ) : null}
    </View>
  );
}

interface BubbleProps {
  name: string;
  text: string;
  status: string;
  tone: ColorName;
  /** Beside the bubble. */
  children?: ReactNode;
}

function Bubble({ name, text, status, tone, children }: BubbleProps) {
  const styles = useStyles();
  return (
    <View role="article" style={styles.message}>
      <View style={styles.line}>
        <Avatar name={name} size={28} />
        <Text variant="detail" weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
      <View style={[styles.line, styles.spread]}>
        <View style={styles.bubble}>
          <Text selectable>{text}</Text>
          <Text variant="caption" tone={tone}>
            {status}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  spread: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  bubble: {
    maxWidth: '80%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
