import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/labels';
import { colors, floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { useAttentionItems } from '@/hooks/useNotices';
import type { TabParams } from '@/types/navigation';

const TABS = {
  Accounts: { label: 'Accounts', icon: 'people' },
  MyTasks: { label: 'My Tasks', icon: 'checkbox' },
  RecentActivity: { label: 'Recent activity', icon: 'time' },
  More: { label: 'More', icon: 'menu' },
} as const satisfies Record<keyof TabParams, { label: string; icon: IconName }>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const needsAttention = useAttentionItems().length > 0;

  function renderTab(name: keyof TabParams, hasAlert = false) {
    const { label, icon } = TABS[name];
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? colors.onAccent : colors.tabBarInactive;
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        aria-label={hasAlert ? `${label}, needs attention` : label}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        {/* The bar has a fixed size, as the system's tab bars do. */}
        <AppText variant="badge" color={color} numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
        {hasAlert && <View style={styles.alertDot} />}
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, sizes.tabBarMargin) }]}
    >
      <View style={[styles.pill, styles.mainTabs]}>
        {renderTab('Accounts')}
        {renderTab('MyTasks')}
        {renderTab('RecentActivity')}
      </View>
      <View style={styles.pill}>{renderTab('More', needsAttention)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: sizes.tabBarMargin,
    paddingTop: spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    height: sizes.tabBar,
    minWidth: sizes.tabBar,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: floatingShadow,
  },
  mainTabs: { flex: 1, paddingHorizontal: spacing.md },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  alertDot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
});
