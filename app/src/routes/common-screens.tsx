import { DeleteAccountScreen } from '../screens/common/account/deletion/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/common/account/EditProfileScreen';
import { PrivacyScreen } from '../screens/common/account/PrivacyScreen';
import { InboxScreen } from '../screens/common/notifications/InboxScreen';
import { PushPermissionScreen } from '../screens/common/notifications/PushPermissionScreen';
import { NewTicketScreen } from '../screens/common/support/NewTicketScreen';
import { TicketScreen } from '../screens/common/support/TicketScreen';
import { Stack } from './navigators';

/** The pushed screens that customers and drivers both have. */
export const COMMON_SCREENS = (
  <>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="PushPermission" component={PushPermissionScreen} />
    <Stack.Screen name="NewTicket" component={NewTicketScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
