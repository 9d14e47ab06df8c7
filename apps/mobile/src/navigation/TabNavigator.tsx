import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { features } from './features';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();
const tabs = features.flatMap(feature => feature.tab ?? []);

export function TabNavigator() {
  return tabs.length === 0 ? null : (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tab.Navigator>
  );
}
