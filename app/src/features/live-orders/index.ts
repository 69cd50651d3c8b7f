export { followOrders, usePosition } from './positions';
export { legOf, usePlaceOnRoute, type Whereabouts } from './progress';
export { type Tracking, type TrackingState, useTracking, useTrackingState } from './use-tracking';
