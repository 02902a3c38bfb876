import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParamList } from './stack';
import { TabBar } from './TabBar';
import { CaseStudiesTab } from '../tabs/CaseStudiesTab';
import { HazardTab } from '../tabs/HazardTab';
import { HomeTab } from '../tabs/HomeTab';
import { MoreTab } from '../tabs/MoreTab';
import { TheoryTab } from '../tabs/TheoryTab';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeTab} />
      <Tabs.Screen name="Theory" getComponent={() => TheoryTab} />
      <Tabs.Screen name="Hazard" getComponent={() => HazardTab} />
      <Tabs.Screen name="CaseStudies" getComponent={() => CaseStudiesTab} />
      <Tabs.Screen name="More" getComponent={() => MoreTab} />
    </Tabs.Navigator>
  );
}
