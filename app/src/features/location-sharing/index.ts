export { useLocationAccess } from './access';
export { reportFixes } from './reporter';
export { SharingStatus } from './SharingStatus';
export { useOwnPosition } from './use-own-position';
