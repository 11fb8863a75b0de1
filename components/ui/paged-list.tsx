import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SIZE, SPACE } from "@/constants/theme";
import { useT } from "@/hooks/use-language";
import type { Pages } from "@/lib/query/pages";
import { Button } from "./button";
import { Column } from "./layout";
import { usePullToRefresh } from "./pull-to-refresh";
import { Loaded, LoadingState } from "./states";

type Props<Item> = {
  pages: Pages<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Uses the whole width of the window. */
  wide?: boolean;
};

/** A virtualised list with its loading, error and empty states. Put it in `<Screen scroll={false}>`. */
export function PagedList<Item>({
  pages,
  keyOf,
  renderItem,
  empty,
  header,
  wide,
}: Props<Item>): ReactElement {
  const t = useT();
  const { items, error, hasMore, loadingMore, loadMore, refetch } = pages;
  const refreshControl = usePullToRefresh(refetch);
  const more = loadingMore ? (
    <LoadingState />
  ) : (
    <Button label={t("common.loadMore")} variant="plain" onPress={loadMore} />
  );

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Column>{header}</Column> : null}
      ListEmptyComponent={
        <Loaded query={{ data: items, error, refetch }}>{() => empty}</Loaded>
      }
      ListFooterComponent={hasMore ? more : null}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={2}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !wide && styles.column]}
    />
  );
}

// Not `gap`, which the list leaves out when it measures the rows that it has unmounted.
const Gap = () => <Column style={styles.gap} />;

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
  content: { padding: SPACE.gutter, paddingTop: SPACE.xs },
  header: { marginBottom: SPACE.row },
  gap: { height: SPACE.row },
});
