import type { Notification } from '@frostlane/core';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { notificationsApi } from '../../store/endpoints/notifications';
import type { RootState } from '../../store/store';
import { useSession } from '../session';

const selectInbox = notificationsApi.endpoints.inbox.select({});

/** The inbox's first page. */
export const selectLatest = (state: RootState): Notification[] | undefined =>
  selectInbox(state).data?.pages[0]?.items;

export const useLatestNotifications = (): Notification[] | undefined => useSelector(selectLatest);

/** The inbox is followed all the time, and each change would fetch every page that was scrolled to. */
export function useShortenInboxOnLeaving(): void {
  const { store } = useSession();
  useEffect(() => {
    const shorten = notificationsApi.util.updateQueryData('inbox', {}, ({ pages, pageParams }) => {
      pages.splice(1);
      pageParams.splice(1);
    });
    return () => void store.dispatch(shorten);
  }, [store]);
}
