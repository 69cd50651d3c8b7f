import type { Notification } from '@frostlane/core';
import { accountApi } from '../../store/endpoints/account';
import { notificationsApi } from '../../store/endpoints/notifications';
import { watch } from '../../store/store';
import type { Feature } from '../session';
import { selectLatest } from './inbox';
import { arrived, selectPush } from './slice';
import { openTold } from './told';

const selectMe = accountApi.endpoints.me.select();

/** Tells the user of each notification once, whether the socket brings it or the inbox does on return. */
export const followNotifications: Feature = ({ device, socket, store }, userId) => {
  const opening = openTold(device.storage, userId);
  let stopped = false;

  function tell(news: Notification[]): void {
    if (stopped || news.length === 0 || !selectMe(store.getState()).data?.notificationsOn) return;
    store.dispatch(arrived(news));
    if (selectPush(store.getState() as object) !== 'granted') return;
    for (const { title, body } of news) device.push?.show(title, body).catch(console.warn);
  }

  async function hear(notification: Notification): Promise<void> {
    tell((await opening).siftMessage(notification));
    store.dispatch(notificationsApi.util.invalidateTags(['notifications']));
  }

  socket.on('notification', hear);
  const inbox = store.dispatch(notificationsApi.endpoints.inbox.initiate({}));
  const watching = opening.then((told) =>
    watch(store, selectLatest, (latest) => latest && tell(told.siftInbox(latest))),
  );

  return () => {
    stopped = true;
    socket.off('notification', hear);
    inbox.unsubscribe();
    void watching.then((stop) => stop());
  };
};
