import type { ReactNode } from 'react';
import { shareLocation } from '../features/location-sharing';
import { useFeature } from '../features/session';
import { runStageQueue } from '../features/stage-queue';
import { AccountScreen } from '../screens/common/account/AccountScreen';
import { SupportScreen } from '../screens/common/support/SupportScreen';
import { ActiveJobScreen } from '../screens/driver/active-job/ActiveJobScreen';
import { JobAlertScreen } from '../screens/driver/active-job/alerts/JobAlertScreen';
import { useJobAlerts } from '../screens/driver/active-job/alerts/use-job-alerts';
import { DeliveredScreen } from '../screens/driver/active-job/delivery/DeliveredScreen';
import { DeliveryScreen } from '../screens/driver/active-job/delivery/DeliveryScreen';
import { HandBackScreen } from '../screens/driver/active-job/trouble/HandBackScreen';
import { ProblemScreen } from '../screens/driver/active-job/trouble/ProblemScreen';
import { EarningsScreen } from '../screens/driver/earnings/EarningsScreen';
import { JobsScreen } from '../screens/driver/jobs/JobsScreen';
import { LocationPermissionScreen } from '../screens/driver/location/LocationPermissionScreen';
import { COMMON_SCREENS } from './common-screens';
import { HEADERLESS, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

function DriverTabs(): ReactNode {
  useJobAlerts();
  return (
    <Tabs.Navigator screenOptions={HEADERLESS} tabBar={TabBar}>
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="ActiveJob" component={ActiveJobScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

export function DriverRoutes(): ReactNode {
  useFeature(runStageQueue);
  useFeature(shareLocation);
  return (
    <Stack.Navigator screenOptions={HEADERLESS}>
      <Stack.Screen name="Tabs" component={DriverTabs} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
      <Stack.Screen name="Delivery" component={DeliveryScreen} />
      <Stack.Screen name="Delivered" component={DeliveredScreen} />
      <Stack.Screen name="HandBack" component={HandBackScreen} />
      <Stack.Screen name="Problem" component={ProblemScreen} />
      <Stack.Screen
        name="JobAlert"
        component={JobAlertScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      {COMMON_SCREENS}
    </Stack.Navigator>
  );
}
