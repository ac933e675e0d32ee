import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, MOTION, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { useConfirmation } from '@/store/confirmation';
import { Button } from './button';
import { DoubleTapShield } from './double-tap-shield';
import { Glass } from './glass';
import { Text } from './text';

/** Draws the question that `confirm` asks. */
export function ConfirmationHost() {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const asked = useConfirmation((state) => state.asked);

  // A browser's Back, or a forced sign-out, takes away the screen that the question is about.
  const pathname = usePathname();
  useEffect(() => () => useConfirmation.getState().asked?.answer(false), [pathname]);

  if (!asked) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive = true, answer } = asked;
  const cancel = () => answer(false);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={cancel}>
      <View style={[styles.backdrop, { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg }]}>
        <Animated.View entering={FadeInDown.duration(MOTION.fade)} style={styles.column}>
          <Glass style={styles.card}>
            <ScrollView contentContainerStyle={styles.content}>
              <Text role="heading" variant="score" center>
                {title}
              </Text>
              <Text center style={styles.message}>
                {message}
              </Text>
              <Button label={cancelLabel} variant="neutral" onPress={cancel} />
              <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
            </ScrollView>
          </Glass>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={StyleSheet.absoluteFill} />
        <DoubleTapShield />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.backdrop,
  },
  column: { zIndex: 1, flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH - 2 * SPACE.lg },
  card: { flexShrink: 1, borderRadius: RADIUS.sheet },
  content: { gap: SPACE.md, padding: SPACE.xl },
  message: { marginBottom: SPACE.sm },
}));
