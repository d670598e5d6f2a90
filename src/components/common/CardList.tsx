import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useScrollContentStyle } from './contentFrame';

interface CardListProps<Item> {
  items: readonly Item[];
  header?: ReactElement;
  emptyState?: ReactElement;
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
}

/** The virtualized body of a `Screen`: one column of cards, or two on a tablet in landscape. */
export function CardList<Item>({
  items,
  header,
  emptyState,
  getKey,
  renderCard,
}: CardListProps<Item>): ReactElement {
  const { isTwoPane, paneWidth, gap } = useScreenMetrics();
  const contentStyle = useScrollContentStyle();
  const columnCount = isTwoPane ? 2 : 1;
  return (
    <FlatList
      // FlatList cannot change its column count while it is mounted.
      key={columnCount}
      data={items}
      keyExtractor={getKey}
      numColumns={columnCount}
      columnWrapperStyle={isTwoPane ? styles.columns : undefined}
      contentContainerStyle={[contentStyle, { gap }]}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => (
        <View style={isTwoPane && [styles.cell, { width: paneWidth }]}>
          {renderCard(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // A row direction stretches the card to the height of its neighbor.
  cell: { flexDirection: 'row' },
  columns: { gap: spacing.xl },
});
