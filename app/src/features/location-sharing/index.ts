export { reportFixes } from './reporter';
export { shareLocation } from './share-location';
export { SharingStatus } from './SharingStatus';
export { useLocationAccess } from './use-location-access';
export { useOwnPosition } from './use-own-position';
