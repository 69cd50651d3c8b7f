import type { Notification } from '@frostlane/core';
import { bell } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Art } from '../../../components/Art';
import { EmptyState } from '../../../components/EmptyState';
import { Submit } from '../../../components/form/Submit';
import { Header } from '../../../components/Header';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useShortenInboxOnLeaving } from '../../../features/notifications';
import { t } from '../../../i18n';
import { useRole } from '../../../store/endpoints/account';
import {
  useInboxInfiniteQuery,
  useMarkAllReadMutation,
  useUnreadQuery,
} from '../../../store/endpoints/notifications';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './use-open-notification';

function MarkAllRead(): ReactNode {
  const [markAllRead, { isLoading, error }] = useMarkAllReadMutation();
  return (
    <Submit
      kind="outline"
      icon="check-all"
      label={t('notifications.markAllRead')}
      busy={isLoading}
      error={error}
      onPress={() => markAllRead()}
    />
  );
}

export function InboxScreen(): ReactNode {
  const open = useOpenNotification();
  const role = useRole();
  const unread = useUnreadQuery().data?.unread ?? 0;
  useShortenInboxOnLeaving();
  const inbox = useInboxInfiniteQuery({});
  return (
    <Screen
      fill
      header={<Header back title={t('notifications.title')} />}
      footer={inbox.data && unread > 0 && <MarkAllRead />}
    >
      <PagedList<Notification>
        query={inbox}
        renderItem={(each) => <NotificationRow notification={each} onPress={() => open(each)} />}
        empty={
          <EmptyState
            art={<Art svg={bell} width={150} />}
            title={t('notifications.none')}
            body={t(`notifications.noneBody.${role}`)}
          />
        }
      />
    </Screen>
  );
}
