import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import type { ReactNode } from 'react';

import { useMe } from '../api/useMe';
import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { PlanPickerScreen } from '../screens/PlanPickerScreen';
import { features } from './features';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList, StackRoute } from './types';

type RouteName = keyof RootStackParamList;

const Stack = createNativeStackNavigator<RootStackParamList>();
const routes = features.flatMap(
  feature => Object.entries(feature.screens) as [RouteName, StackRoute<RouteName>][]
);

function AccountStack() {
  const me = useMe();
  if (!me.data) {
    return <AccountLoadingScreen error={me.isFetching ? null : me.error} onRetry={me.refetch} />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {me.data.subscription ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="FirstPlan" component={PlanPickerScreen} />
      )}
      {routes.map(([name, route]) => (
        <Stack.Screen key={name} name={name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

export function AccountNavigator() {
  return features.reduceRight<ReactNode>(
    (children, { Provider = Fragment }) => <Provider>{children}</Provider>,
    <AccountStack />
  );
}
