import type { ReactNode } from 'react';
import { followOrders } from '../features/live-orders';
import { preloadOrders } from '../features/order-lists';
import { useFeature } from '../features/session';
import { AccountScreen } from '../screens/common/account/AccountScreen';
import { OrderScreen } from '../screens/customer/order/OrderScreen';
import { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
import { WalletScreen } from '../screens/customer/wallet/WalletScreen';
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
  useFeature(preloadOrders);
  return (
    <Stack.Navigator screenOptions={HEADERLESS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="Wallet" component={WalletScreen} />
    </Stack.Navigator>
  );
}
