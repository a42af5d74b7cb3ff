import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useContentPadding, usePullToRefresh } from '@/hooks/useScrollProps';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this changes. */
  filterKey?: string;
}

function Separator() {
  return <View style={styles.separator} />;
}

export function VirtualList<Item extends { id: string }>({
  filterKey = '',
  ...listProps
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  // Scroll anchoring stops a synced row from moving the rows being read. It is off at the top, where
  // a new row must come into view, and for a new filter, which starts at the top.
  const [scrolledFilterKey, setScrolledFilterKey] = useState<string>();
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);
  return (
    <FlashList
      ref={listRef}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: scrolledFilterKey !== filterKey }}
      onScroll={({ nativeEvent }) =>
        setScrolledFilterKey(nativeEvent.contentOffset.y > spacing.md ? filterKey : undefined)
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
