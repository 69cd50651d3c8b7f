export { refreshOnMessages } from './refresh-on-messages';
export { connectionChanged, selectOnline, useOnline } from './slice';
export { stayConnected } from './stay-connected';
