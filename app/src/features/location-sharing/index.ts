export { useLocationAccess } from './access';
export { reportFixes } from './reporter';
export { shareLocation } from './share-location';
export { SharingStatus } from './SharingStatus';
export { useOwnPosition } from './use-own-position';
