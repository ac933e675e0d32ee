import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { dismissNotice, useFooterInFront, useNotice } from '@/store/notice';
import { Button, IconButton } from './button';
import { Glass } from './glass';
import { Icon } from './icon';
import { Text } from './text';

const READING_MS = 4000;
const DECIDING_MS = 8000;
/** Clears the tab bar, and chat's field. */
const LIFT = 88;

/** Draws the message that `notify` gives. */
export function NoticeHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const notice = useNotice((state) => state.notice);
  const lift = useFooterInFront(({ height }) => Math.max(height + SPACE.sm, LIFT));

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, notice.action || notice.tone === 'error' ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function act() {
    dismissNotice();
    notice?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.place, { bottom: bottom + lift }]}>
      {notice && (
        <Glass style={styles.notice}>
          {notice.tone === 'error' && <Icon name="alert-circle" size={20} tone="red" />}
          <Text numberOfLines={4} style={styles.message}>
            {notice.message}
          </Text>
          {notice.action && <Button label={notice.action.label} variant="link" compact onPress={act} />}
          <IconButton icon="close" label="Dismiss" tone="muted" onPress={dismissNotice} />
        </Glass>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: SPACE.md, right: SPACE.md },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  message: { flex: 1, paddingVertical: SPACE.xs },
}));
