import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '@/constants/theme';
import { useContentPadding, usePullToRefresh } from '@/hooks/useScrollProps';

// A synced row must not move the rows being read, but at the top it must come into view.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: spacing.md };

function Separator() {
  return <View style={styles.separator} />;
}

export function VirtualList<Item extends { id: string }>(listProps: FlatListProps<Item>) {
  const contentPadding = useContentPadding();
  const refreshProps = usePullToRefresh();
  return (
    <FlatList
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
