import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AthletesScreen } from '@/app/athletes/athletes-screen';
import { MatScreen } from '@/app/mat/mat-screen';
import { renderRecoveryBoundary } from '@/app/recovery-boundary';
import type { TabParams } from '@/app/routes';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { TabBar } from '@/app/tab-bar';
import { TeamScreen } from '@/app/team/team-screen';
import { useLayout } from '@/hooks/use-layout';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const tabBarPosition = useLayout() === 'split' ? 'left' : 'bottom';

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={renderRecoveryBoundary}
    >
      <Tab.Screen name="Athletes" component={AthletesScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Mat" component={MatScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
