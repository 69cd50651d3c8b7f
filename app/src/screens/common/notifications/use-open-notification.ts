import type { Notification } from '@frostlane/core';
import { useActiveJob } from '../../../features/stage-queue';
import { useRootNavigation } from '../../../routes/root-navigation';
import { useUser } from '../../../store/endpoints/account';
import { useMarkReadMutation } from '../../../store/endpoints/notifications';

/** A driver has no page for an offer, an upcoming job or one that is no longer theirs: those lead to Jobs. */
export function useOpenOrder(): (id: string) => void {
  const { openScreen, openTab } = useRootNavigation();
  const { driver } = useUser();
  const activeId = useActiveJob()?.id;
  return (id) => (driver ? openTab(id === activeId ? 'ActiveJob' : 'Jobs') : openScreen('Order', id));
}

export function useOpenNotification(): (notification: Notification) => void {
  const { openScreen, openTab } = useRootNavigation();
  const openOrder = useOpenOrder();
  const { driver } = useUser();
  const [markRead] = useMarkReadMutation();
  return ({ id, read, ticketId, orderId }) => {
    if (!read) void markRead({ id });
    if (ticketId) openScreen('Ticket', ticketId);
    else if (orderId) openOrder(orderId);
    else if (driver) openTab('Jobs');
    else openScreen('Wallet');
  };
}
