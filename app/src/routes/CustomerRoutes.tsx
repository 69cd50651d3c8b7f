import type { ReactNode } from 'react';
import { followOrders } from '../features/live-orders';
import { useFeature } from '../features/session';
import { AccountScreen } from '../screens/common/account/AccountScreen';
import { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
import { HEADERLESS, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

function CustomerTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={HEADERLESS} tabBar={TabBar}>
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

export function CustomerRoutes(): ReactNode {
  useFeature(followOrders);
  return (
    <Stack.Navigator screenOptions={HEADERLESS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
    </Stack.Navigator>
  );
}
