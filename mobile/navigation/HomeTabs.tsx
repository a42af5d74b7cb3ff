import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountListScreen } from '@/app/accounts/AccountListScreen';
import { RecentActivityScreen } from '@/app/activities/RecentActivityScreen';
import { MoreScreen } from '@/app/more/MoreScreen';
import { MyTasksScreen } from '@/app/tasks/MyTasksScreen';
import { useNoticeToasts } from '@/hooks/useNotices';
import type { TabParams } from '@/types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  useNoticeToasts();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Accounts" component={AccountListScreen} />
      <Tabs.Screen name="MyTasks" component={MyTasksScreen} />
      <Tabs.Screen name="RecentActivity" component={RecentActivityScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
