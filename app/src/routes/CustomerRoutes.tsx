import type { ReactNode } from 'react';
import { keepDraft } from '../features/booking';
import { followOrders } from '../features/live-orders';
import { preloadOrders } from '../features/order-lists';
import { useFeature } from '../features/session';
import { AccountScreen } from '../screens/common/account/AccountScreen';
import { SupportScreen } from '../screens/common/support/SupportScreen';
import { BookingSteps } from '../screens/customer/booking/BookingSteps';
import { OrderScreen } from '../screens/customer/order/OrderScreen';
import { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
import { FindPlaceScreen } from '../screens/customer/places/FindPlaceScreen';
import { PinPlaceScreen } from '../screens/customer/places/PinPlaceScreen';
import { PlaceDetailsScreen } from '../screens/customer/places/PlaceDetailsScreen';
import { SavedPlacesScreen } from '../screens/customer/places/SavedPlacesScreen';
import { WalletScreen } from '../screens/customer/wallet/WalletScreen';
import { COMMON_SCREENS } from './common-screens';
import { HEADERLESS, Stack, Tabs } from './navigators';
import { TabBar } from './TabBar';

/** From iOS 26 on, a swipe anywhere goes back, and would take a drag away from the map. */
const WITH_MAP = { fullScreenGestureEnabled: false };

function CustomerTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={HEADERLESS} tabBar={TabBar}>
      <Tabs.Screen name="NewOrder" component={BookingSteps} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Support" component={SupportScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

export function CustomerRoutes(): ReactNode {
  useFeature(keepDraft);
  useFeature(followOrders);
  useFeature(preloadOrders);
  return (
    <Stack.Navigator screenOptions={HEADERLESS}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="Order" component={OrderScreen} options={WITH_MAP} />
      <Stack.Screen name="Wallet" component={WalletScreen} />
      <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
      <Stack.Screen name="FindPlace" component={FindPlaceScreen} />
      <Stack.Screen name="PinPlace" component={PinPlaceScreen} options={WITH_MAP} />
      <Stack.Screen name="PlaceDetails" component={PlaceDetailsScreen} />
      {COMMON_SCREENS}
    </Stack.Navigator>
  );
}
