import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { type FrameProps, ScreenFrame } from './screen-frame';
import { useTheme } from './theme';
import { space } from './tokens';

interface ListScreenProps<Item> extends Omit<FrameProps, 'broad'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Wrap the row's component in `memo`. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown when there are no items: an empty, loading or error state. */
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Pull to refresh; the spinner turns until the promise settles. */
  onRefresh?: (() => Promise<unknown>) | undefined;
  onEndReached?: (() => void) | undefined;
  /** Keeps one column on a wide screen, for a list whose order matters. */
  singleColumn?: boolean;
}

/** A screen that is a long list, of which only the rows near the viewport are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  onRefresh,
  onEndReached,
  singleColumn,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const paired = useTheme().wide && !singleColumn;
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    const stop = () => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(stop, stop);
  };
  return (
    <ScreenFrame {...frame} broad={paired}>
      {({ before, after, contentStyle }) => (
        <FlatList
          // A FlatList cannot change its number of columns once drawn.
          key={String(paired)}
          numColumns={paired ? 2 : 1}
          columnWrapperStyle={paired ? styles.pair : undefined}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => (
            <View style={paired ? styles.half : styles.whole}>{renderItem(item, index)}</View>
          )}
          ListHeaderComponent={
            <View style={styles.extras}>
              {before}
              {header}
              <View />
            </View>
          }
          ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
          ListFooterComponent={
            <View style={styles.extras}>
              {footer}
              {after}
            </View>
          }
          refreshing={refreshing}
          onRefresh={onRefresh && refresh}
          onEndReached={onEndReached && (() => onEndReached())}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={7}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.list]}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // A gap between rows would throw off the list's measure of the rows it has not drawn.
  list: { gap: 0 },
  whole: { paddingBottom: space.md },
  pair: { marginHorizontal: -space.sm },
  half: { width: '50%', paddingHorizontal: space.sm, paddingBottom: space.lg },
  extras: { gap: space.md },
  empty: { flexGrow: 1 },
});
