import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps<Value> {
  pages: readonly { value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
  renderPage: (value: Value) => ReactNode;
}

/** The pages under sub-tabs. They swipe, and each stays mounted so that it keeps its place and its draft. */
export function Pager<Value extends string>({ pages, value, onChange, renderPage }: PagerProps<Value>) {
  const pager = useRef<PagerView>(null);
  const index = pages.findIndex((page) => page.value === value);
  const [initialPage] = useState(index);

  useEffect(() => pager.current?.setPage(index), [index]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      keyboardDismissMode="on-drag"
      style={styles.pager}
      onPageSelected={({ nativeEvent }) => {
        const page = pages[nativeEvent.position];
        if (page && page.value !== value) onChange(page.value);
      }}
    >
      {pages.map((page) => (
        <View key={page.value} collapsable={false} style={styles.page}>
          {renderPage(page.value)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
