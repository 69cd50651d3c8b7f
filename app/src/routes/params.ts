import type { APP_ROLES, Identity, LatLng, Place, SavedPlace, Stop } from '@frostlane/core';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { End } from '../features/booking';

export type BookingParams = Record<'Route' | 'Cargo' | 'Vehicle' | 'Confirm', undefined>;

export type TabParams = {
  NewOrder: NavigatorScreenParams<BookingParams> | undefined;
  Orders: undefined;
  Support: undefined;
  Jobs: undefined;
  ActiveJob: undefined;
  Account: undefined;
};

/** Every screen that is pushed. Which of them exist depends on who is signed in. */
export type StackParams = {
  Welcome: undefined;
  Code: { identity: Identity };
  Role: undefined;
  ProfileSetup: { role: (typeof APP_ROLES)[number] };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Inbox: undefined;
  PushPermission: undefined;
  EditProfile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Ticket: { id: string };
  NewTicket: { orderId?: string; subject?: string } | undefined;

  Order: { id: string };
  Wallet: undefined;
  SavedPlaces: undefined;
  /** These three fill one end of the draft or, with no `end`, a saved place. */
  FindPlace: { end?: End };
  PinPlace: { end?: End; center?: LatLng };
  PlaceDetails: { end?: End; place: Place | Stop; editing?: SavedPlace };

  Earnings: undefined;
  Support: undefined;
  LocationPermission: undefined;
  Delivery: { id: string };
  Delivered: { id: string; number: string; recipientName: string; fee: string | null; cash: string | null };
  HandBack: { id: string };
  Problem: { id: string };
  JobAlert: undefined;
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
