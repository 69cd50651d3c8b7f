import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Header } from '../../../components/Header';
import { Loadable } from '../../../components/Loadable';
import { Screen } from '../../../components/Screen';
import { useAppAway } from '../../../components/use-app-away';
import { useLatestNotifications } from '../../../features/notifications';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes/params';
import { useMarkReadMutation } from '../../../store/endpoints/notifications';
import { useThreadQuery } from '../../../store/endpoints/support';
import { AnswerBox } from './AnswerBox';
import { Conversation } from './Conversation';

/** A reply that is read here need not be opened in the inbox too. */
function useMarkRepliesRead(ticketId: string): void {
  const [markRead] = useMarkReadMutation();
  const away = useAppAway();
  const reading = useIsFocused() && !away;
  const id = useLatestNotifications()?.find((each) => each.ticketId === ticketId && !each.read)?.id;
  useEffect(() => {
    if (reading && id) void markRead({ id });
  }, [reading, id, markRead]);
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const { id } = route.params;
  const thread = useThreadQuery({ id });
  useMarkRepliesRead(id);
  return (
    <Screen
      fill
      header={<Header back title={t('support.ticket')} />}
      footer={thread.currentData && <AnswerBox ticketId={id} />}
    >
      <Loadable fill query={thread}>
        {(loaded) => <Conversation thread={loaded} />}
      </Loadable>
    </Screen>
  );
}
