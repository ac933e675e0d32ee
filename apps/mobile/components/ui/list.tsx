import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { QueryState } from './states';
import { useScrollProps } from './use-scroll-props';

interface PagedQuery {
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isRefetching: boolean;
  fetchNextPage(options?: { cancelRefetch: boolean }): Promise<unknown>;
}

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: () => unknown;
  /** For rows that bring their own rule, and so touch. */
  ruled?: boolean;
  /** Its next page is fetched as the end comes near. */
  pages?: PagedQuery;
}

/** A reload that is under way is let finish first: cancelling it would lose its news, and the end is reached only once. */
async function fetchMore(pages: PagedQuery): Promise<void> {
  if (pages.isRefetching) await pages.fetchNextPage({ cancelRefetch: false });
  await pages.fetchNextPage({ cancelRefetch: false });
}

// Not a `gap`: a list cannot tell which row an offset inside one belongs to, and then draws every row above it.
const Separator = () => <View style={styles.separator} />;

/** A list that fills a screen. However long it is, only a few screens of it are drawn. */
export function List<Item>({ onRefresh, ruled, pages, contentContainerStyle, ...props }: ListProps<Item>) {
  const scroll = useScrollProps(onRefresh);
  const paging = pages?.hasNextPage && {
    onEndReached: () => fetchMore(pages),
    ListFooterComponent: <QueryState query={{ ...pages, refetch: pages.fetchNextPage }} compact />,
  };

  return (
    <FlatList
      {...scroll}
      contentContainerStyle={[scroll.contentContainerStyle, contentContainerStyle]}
      windowSize={7}
      onEndReachedThreshold={3}
      ItemSeparatorComponent={ruled ? null : Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...paging}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACE.md },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
});
