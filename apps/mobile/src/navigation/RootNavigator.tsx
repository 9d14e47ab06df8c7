import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { features } from './features';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList, StackRoute } from './types';

type RouteName = keyof RootStackParamList;

const Stack = createNativeStackNavigator<RootStackParamList>();
const routes = features.flatMap(
  feature => Object.entries(feature.screens) as [RouteName, StackRoute<RouteName>][]
);

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {routes.map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
