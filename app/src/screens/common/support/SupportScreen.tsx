import type { Ticket } from '@frostlane/core';
import { conversation } from '@frostlane/core/art';
import type { ReactElement, ReactNode } from 'react';
import { Art } from '../../../components/Art';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { FLOATING } from '../../../components/shadows';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useRole } from '../../../store/endpoints/account';
import { useTicketsInfiniteQuery } from '../../../store/endpoints/support';
import { TicketRow } from './TicketRow';

const drawRow = (ticket: Ticket): ReactElement => <TicketRow ticket={ticket} />;

/** A tab for customers. Drivers reach it from Account. */
export function SupportScreen(): ReactNode {
  const navigation = useAppNavigation();
  const role = useRole();
  const tickets = useTicketsInfiniteQuery({});
  const hasSome = Boolean(tickets.data?.pages[0]?.items.length);
  const newTicket = (): void => navigation.navigate('NewTicket');
  return (
    <Screen fill header={<Header back={role === 'driver'} title={t('support.title')} />}>
      <PagedList
        underButton={hasSome}
        query={tickets}
        renderItem={drawRow}
        empty={
          <EmptyState
            art={<Art svg={conversation} width={150} />}
            title={t('support.none')}
            body={t(`support.noneBody.${role}`)}
            action={{ icon: 'plus', label: t('support.newTicket'), onPress: newTicket }}
          />
        }
      />
      {hasSome && (
        <Touchable
          aria-label={t('support.newTicket')}
          onPress={newTicket}
          className="absolute bottom-4 right-edge size-16 items-center justify-center rounded-full bg-brand"
          style={FLOATING}
        >
          <Icon name="plus" size={32} />
        </Touchable>
      )}
    </Screen>
  );
}
