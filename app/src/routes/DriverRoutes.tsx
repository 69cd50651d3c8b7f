import type { ReactNode } from 'react';
import { useFeature } from '../features/session';
import { runStageQueue } from '../features/stage-queue';
import { AccountScreen } from '../screens/common/account/AccountScreen';
import { LocationPermissionScreen } from '../screens/driver/location/LocationPermissionScreen';
import { HEADERLESS, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

function DriverTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={HEADERLESS} tabBar={TabBar}>
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

export function DriverRoutes(): ReactNode {
  useFeature(runStageQueue);
  return (
    <Stack.Navigator screenOptions={HEADERLESS}>
      <Stack.Screen name="Tabs" component={DriverTabs} />
      <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
    </Stack.Navigator>
  );
}
