import { formatCount, SECOND, staffBoardRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Figures } from '../../components/Facts';
import { SearchBox } from '../../components/filters';
import { Page, PendingPage } from '../../components/Page';
import { useRead } from '../../store/use-read';
import { FleetMap } from './FleetMap';
import { NeedsAttention } from './NeedsAttention';

export function BoardPage(): ReactNode {
  const navigate = useNavigate();
  // No message says that a pickup has drawn near or that a day has ended, so the board also asks.
  const read = useRead(staffBoardRoutes.get, undefined, {
    follows: ['order', 'ticket'],
    pollingInterval: 30 * SECOND,
  });
  const board = read.data;
  if (!board) return <PendingPage title="Live board" read={read} />;

  const search = (q: string): void => void navigate(`/orders?${new URLSearchParams({ q })}`);
  return (
    <Page
      fills
      title="Live board"
      actions={<SearchBox hint="Order number, name or plate" onEnter={search} />}
    >
      <Figures
        figures={{
          'On the road': formatCount(board.vehicles.length),
          'Waiting for a driver': formatCount(board.waitingForDriver),
          'Delivered today': formatCount(board.deliveredToday),
          'Kept in range today': board.inRangePercent === null ? null : `${board.inRangePercent} %`,
        }}
      />
      {/* The problems come first for the keyboard, ahead of a stop for every vehicle. */}
      <div className="flex min-h-0 flex-1 flex-col gap-[18px] md:flex-row-reverse">
        <NeedsAttention board={board} />
        <FleetMap vehicles={board.vehicles} />
      </div>
    </Page>
  );
}
