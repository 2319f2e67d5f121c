import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from './tokens';

interface Props<Item> extends Omit<FlashListProps<Item>, 'renderItem' | 'numColumns' | 'data'> {
  items: readonly Item[];
  /** Columns are added while each can be this wide. */
  minWidth: number;
  render: (item: Item, index: number) => ReactElement;
  /** Picks out items, such as headings, that take a whole row. */
  spans?: (item: Item) => boolean;
}

/** A virtualised grid that fills the room left. Its cells are recycled. */
export function Grid<Item>({ items, minWidth, render, spans, ...list }: Props<Item>): ReactNode {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const columns = Math.max(
    1,
    Math.floor((width - space.lg) / (minWidth * Math.sqrt(window.fontScale) + space.lg)),
  );
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <FlashList
        // Its cells keep their old places when the number of columns changes.
        key={columns}
        data={items}
        numColumns={columns}
        contentContainerStyle={styles.padded}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        getItemType={(item) => (spans?.(item) ? 'span' : 'cell')}
        overrideItemLayout={(layout, item) => void (layout.span = spans?.(item) ? columns : 1)}
        renderItem={({ item, index }) => <View style={styles.padded}>{render(item, index)}</View>}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, padded: { padding: space.sm } });
