export { withBackoff } from './backoff';
export { onForeground } from './phone-events';
export { refreshOnMessages } from './refresh-on-messages';
export { connectionChanged, selectOnline, useOnline } from './slice';
export { stayConnected } from './stay-connected';
export { useRetryWhenOnline } from './use-retry-when-online';
