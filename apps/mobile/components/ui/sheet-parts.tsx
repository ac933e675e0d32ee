import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { MOTION, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { IconButton } from './button';
import { DoubleTapShield } from './double-tap-shield';
import { Glass } from './glass';
import { Text } from './text';
import { useDialogFocus } from './use-dialog-focus';

/** A first guess at the footer's height, so that the usual sheet need not resize as it rises. */
const ONE_BUTTON_FOOTER = 81;

interface Frame {
  title: string;
  footer: ReactNode;
  requestClose: () => void;
}

/** The library takes these parts as components. They are made once and fed by a store, or each render would remount them. */
export function createSheetParts(first: Frame) {
  const frame = createStore(() => ({ ...first, released: false, footerHeight: ONE_BUTTON_FOOTER }));

  function Container({ children }: { children?: ReactNode }) {
    const title = useStore(frame, (state) => state.title);
    const released = useStore(frame, (state) => state.released);
    const [gone, setGone] = useState(false);
    const focus = useDialogFocus(!released);

    // The library leaves a sheet standing when its owner lets go before it has begun to rise.
    useEffect(() => {
      if (!released) return;
      const timer = setTimeout(() => setGone(true), 2 * MOTION.expand);
      return () => clearTimeout(timer);
    }, [released]);

    if (gone) return null;
    return (
      <View
        {...focus}
        role="dialog"
        aria-modal
        aria-label={title}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        {children}
        <DoubleTapShield />
        {/* A second tap on Save must not land while the sheet sinks. */}
        {released && <View style={StyleSheet.absoluteFill} />}
      </View>
    );
  }

  function Backdrop(props: BottomSheetBackdropProps) {
    const { requestClose } = useStore(frame);
    return (
      <BottomSheetBackdrop {...props} {...BACKDROP}>
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
      </BottomSheetBackdrop>
    );
  }

  function Handle() {
    const styles = useStyles();
    const { title, requestClose } = useStore(frame);
    return (
      <View style={styles.top}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" center numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" tone="muted" onPress={requestClose} />
        </View>
      </View>
    );
  }

  function Footer(props: BottomSheetFooterProps) {
    const styles = useStyles();
    const { footer } = useStore(frame);
    const { bottom } = useSafeAreaInsets();
    // The sheet rises by the keyboard and the home or navigation bar under it.
    const covered = useKeyboardState((keyboard) => keyboard.isVisible);
    if (!footer) return null;
    return (
      <BottomSheetFooter {...props}>
        <View
          onLayout={({ nativeEvent }) => frame.setState({ footerHeight: nativeEvent.layout.height })}
          style={[styles.footer, { paddingBottom: SPACE.md + (covered ? 0 : bottom) }]}
        >
          {footer}
        </View>
      </BottomSheetFooter>
    );
  }

  return {
    frame,
    containerComponent: Container,
    backgroundComponent: Background,
    backdropComponent: Backdrop,
    handleComponent: Handle,
    footerComponent: Footer,
  };
}

const BACKDROP = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  pressBehavior: 'none',
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
} as const;

function Background({ style }: BottomSheetBackgroundProps) {
  return <Glass style={[style, useStyles().background]} />;
}

const useStyles = themedStyles((colors) => ({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, pointerEvents: 'none' },
  top: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: TOUCH_TARGET },
  title: { flex: 1 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
