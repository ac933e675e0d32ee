import { View } from 'react-native';
import type { PagerProps } from './pager';

/** A browser does not swipe: the sub-tabs alone choose the page. */
export function Pager<Value extends string>({ pages, value, renderPage }: PagerProps<Value>) {
  return pages.map((page) => (
    <View key={page.value} role="tabpanel" style={{ flex: 1, display: page.value === value ? 'flex' : 'none' }}>
      {renderPage(page.value)}
    </View>
  ));
}
