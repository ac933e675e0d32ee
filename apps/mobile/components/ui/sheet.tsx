import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MOTION, SPACE } from '@/constants/layout';
import { useBrowserLeaveGuard } from '@/hooks/use-browser-leave-guard';
import { confirmDiscard } from '@/store/confirmation';
import { dismissPlainNotice } from '@/store/notice';
import { useCoverScreens } from './behind-sheets';
import { createSheetParts } from './sheet-parts';
import { useCloseRequest } from './use-close-request';

const ANIMATION = { duration: MOTION.expand };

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

/** Open for as long as it is rendered: it rises when mounted and sinks when unmounted. As tall as its content. */
export function Sheet(props: SheetProps) {
  const { dirty, onClose } = props;
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  const screenLeft = pathname !== openedOn;

  // A sheet goes with its screen. One that holds typing only hides, and is there again when the user returns.
  useEffect(() => {
    if (screenLeft && !dirty) onClose();
  }, [screenLeft, dirty, onClose]);

  return screenLeft ? null : <ShownSheet {...props} />;
}

function ShownSheet({ title, onClose, dirty = false, footer, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  async function requestClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  const [{ frame, ...parts }] = useState(() => createSheetParts({ title, footer, requestClose }));
  useLayoutEffect(() => frame.setState({ title, footer, requestClose }));
  // The library's own allowance for a footer is a padding, whose change a browser does not report as a new size.
  const footerHeight = useStore(frame, (state) => state.footerHeight);
  useCloseRequest(requestClose);
  useBrowserLeaveGuard(dirty, onClose);
  useCoverScreens();

  useEffect(() => {
    Keyboard.dismiss();
    // An earlier message would lie over the sheet's buttons.
    dismissPlainNotice();
    frame.setState({ released: false });
    modal.current?.present();
    return () => {
      Keyboard.dismiss();
      frame.setState({ released: true });
    };
  }, [frame]);

  return (
    <BottomSheetModal
      ref={modal}
      {...parts}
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
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: SPACE.xl + (footer ? footerHeight : bottom) }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm },
});
