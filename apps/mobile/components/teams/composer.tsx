import { outgoingMessageSchema } from '@shot-analysis/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Glass, IconButton, Text, TextField, useBottomClearance } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';
import { isOnTeam } from '@/hooks/use-teams';
import { themedStyles } from '@/hooks/use-theme';
import { queueMessage, useChat } from '@/store/chat';

export function Composer({ teamId, onSend }: { teamId: string; onSend: () => void }) {
  const styles = useStyles();
  const online = useOnline();
  const connected = useChat((chat) => chat.connected) && online;
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const problem = text ? outgoingMessageSchema.shape.text.safeParse(text).error?.issues[0]?.message : undefined;
  const canSend = connected && text !== '' && !problem;
  useLeaveGuard(text !== '', () => isOnTeam(teamId));

  const clearance = useBottomClearance();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const roomBelow = useAnimatedStyle(() => ({ height: Math.max(clearance, -keyboardOffset.value) }));

  function send() {
    if (!canSend) return;
    queueMessage(teamId, text);
    setDraft('');
    onSend();
  }

  return (
    <Glass style={styles.bar}>
      {!connected && (
        <Text aria-live="polite" variant="detail" tone="amber">
          You&apos;re offline. You can send again once the chat reconnects.
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label="Message"
            hideLabel
            placeholder="Message the team"
            value={draft}
            error={problem}
            onChangeText={setDraft}
            returnKeyType="send"
            // A browser knows only this older name for `submitBehavior`.
            blurOnSubmit={false}
            onSubmitEditing={send}
          />
        </View>
        <IconButton icon="send" label="Send" disabled={!canSend} onPress={send} style={styles.send} />
      </View>
      <Animated.View style={roomBelow} />
    </Glass>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
  field: { flex: 1 },
  send: { height: 56 },
}));
