export { reportFixes } from './reporter';
export { shareLocation } from './share-location';
export { SharingLine, SharingWarning } from './SharingStatus';
export { useLocationAccess } from './use-location-access';
export { useOwnPosition } from './use-own-position';
