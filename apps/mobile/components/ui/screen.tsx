import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useEffect, useState, type ReactNode, type Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';
import { useFooterInFront } from '@/store/notice';
import { goBack } from '@/utils/navigation';
import { Header, type HeaderProps } from './header';
import { useBottomClearance, useScrollProps } from './use-scroll-props';

interface ScreenProps extends Omit<HeaderProps, 'onBack'> {
  /** A tab has no back arrow and any other screen has one. `null` takes it away. */
  onBack?: (() => void) | null;
  /** `scroll` and `form` (wider gutters) scroll their children. `fill` leaves that to a list or pager inside. */
  layout?: 'scroll' | 'form' | 'fill';
  onRefresh?: () => unknown;
  /** Stays at the foot of the screen, and rides on the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

export function Screen({
  title,
  action,
  onBack,
  layout = 'scroll',
  onRefresh,
  footer,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const clearance = useBottomClearance();
  const scroll = useScrollProps(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // A rule shows where the page passes under the footer.
  const [pageHeight, setPageHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const passesUnder = layout === 'fill' || contentHeight > pageHeight + 1;
  const measures = {
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setPageHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
  };
  const gutter = layout === 'form' && styles.formGutter;

  return (
    <View style={styles.screen}>
      <Header title={title} action={action} onBack={isTab || onBack === null ? undefined : (onBack ?? goBack)} />
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          {...scroll}
          ref={scrollRef}
          {...(footer ? measures : null)}
          // Room below the caret for the rest of the field and its error.
          bottomOffset={(footer ? footerHeight : 0) + 2 * SPACE.xxl}
          contentContainerStyle={[
            scroll.contentContainerStyle,
            { gap: layout === 'form' ? SPACE.xl : SPACE.xxl },
            gutter,
            Boolean(footer) && styles.aboveFooter,
          ]}
          style={styles.fill}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: clearance }} style={{ marginBottom: clearance }}>
          <View
            style={[styles.footer, gutter, passesUnder && styles.ruled]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
          <ClearOfNotices height={footerHeight} />
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function ClearOfNotices({ height }: { height: number }) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    useFooterInFront.setState({ height });
    return () => useFooterInFront.setState({ height: 0 });
  }, [focused, height]);
  return null;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  formGutter: { paddingHorizontal: SPACE.xl },
  aboveFooter: { paddingBottom: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  ruled: { borderColor: colors.divider },
}));
