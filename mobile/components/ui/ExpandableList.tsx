import { Fragment, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from './Button';
import { VStack } from './Layout';

const EXPANSION_ITEM_COUNT = 21;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, isLast: boolean) => ReactNode;
  /** Plural, for the button's label. */
  itemName: string;
  initialCount?: number;
  /** Opens a screen with every item. Without it the list expands in place. */
  onShowAll?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The first few items of a section, so that a detail screen opens quickly whatever its size. */
export function ExpandableList<Item extends { id: string }>({
  items,
  renderItem,
  itemName,
  initialCount = 5,
  onShowAll,
  style,
}: ExpandableListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const visibleItems = items.slice(0, visibleCount);
  return (
    <>
      <VStack style={style}>
        {visibleItems.map((item, index) => (
          <Fragment key={item.id}>{renderItem(item, index === visibleItems.length - 1)}</Fragment>
        ))}
      </VStack>
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={`Show ${onShowAll ? 'all' : 'more'} ${itemName}`}
          onPress={onShowAll ?? (() => setVisibleCount(visibleCount + EXPANSION_ITEM_COUNT))}
        />
      )}
    </>
  );
}
