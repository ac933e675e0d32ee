import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { MOTION, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { confirmDiscard } from '@/store/confirmation';
import { IconButton } from './button';
import { Glass } from './glass';
import { Text } from './text';
import { useCloseRequest } from './use-close-request';

interface SheetProps {
  title: string;
  /** The user closed it: stop rendering the sheet. */
  onClose: () => void;
  /** Holds unsaved typing, so closing asks first. */
  dirty?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface Frame extends Pick<SheetProps, 'title' | 'footer'> {
  requestClose: () => void;
}

/** Open for as long as it is rendered: it rises when mounted and sinks when unmounted. As tall as its content. */
export function Sheet({ title, onClose, dirty, footer, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  async function requestClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  const [{ frame, ...parts }] = useState(() => createParts({ title, footer, requestClose }));
  useLayoutEffect(() => frame.setState({ title, footer, requestClose }));
  useCloseRequest(requestClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    return Keyboard.dismiss;
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      {...parts}
      backgroundComponent={Background}
      // Left accessible, the sheet would be one element that hides its controls from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      topInset={top + SPACE.xxl}
      enablePanDownToClose={!dirty}
      keyboardBlurBehavior="restore"
      // With no ref left, the owner has closed it already and may have opened another.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView enableFooterMarginAdjustment={Boolean(footer)} keyboardShouldPersistTaps="handled">
        <View style={[styles.content, !footer && { paddingBottom: bottom + SPACE.xl }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const ANIMATION = { duration: MOTION.expand };

/** The library takes these parts as components. They are made once and fed by a store, or each render would remount them. */
function createParts(first: Frame) {
  const frame = createStore(() => first);

  function Container({ children }: { children?: ReactNode }) {
    const title = useStore(frame, (state) => state.title);
    return (
      <View role="dialog" aria-modal aria-label={title} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        {children}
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
    const keyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
    if (!footer) return null;
    return (
      <BottomSheetFooter {...props}>
        <View style={[styles.footer, { paddingBottom: SPACE.md + (keyboardOpen ? 0 : bottom) }]}>{footer}</View>
      </BottomSheetFooter>
    );
  }

  return {
    frame,
    containerComponent: Container,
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
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingTop: SPACE.md, backgroundColor: colors.page },
}));
