import type { Storage } from '../../services/device';
import { forgetPushChoice } from './push';
import { forgetTold } from './told';

export { followNotifications } from './follow-notifications';
export { useLatestNotifications, useShortenInboxOnLeaving } from './inbox';
export { keepPushRegistered, usePush } from './push';
export { bannerClosed, useArrivals, useRecentArrivals } from './slice';

export const forgetNotifications = (storage: Storage, userId: string): Promise<unknown> =>
  Promise.all([forgetTold(storage, userId), forgetPushChoice(storage, userId)]);
