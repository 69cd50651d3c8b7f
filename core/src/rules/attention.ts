import type { Board, BoardOrder, QueuedTicket } from '../api/staff';
import { MINUTE } from '../time';

/** Three times as long as a position takes to go stale, so that a tunnel calls nobody to the phone. */
const SILENT_AFTER_MS = 3 * MINUTE;

export type Concern =
  | { kind: 'temperature'; about: Board['alerts'][number] }
  | { kind: 'ticket'; about: QueuedTicket }
  | { kind: 'silent'; about: BoardOrder; minutes: number }
  | { kind: 'unassigned' | 'not_started'; about: BoardOrder };

function silentDrivers(vehicles: BoardOrder[], now: Date): Concern[] {
  return vehicles
    .map((about) => ({ about, ms: +now - Date.parse(about.lastPing?.at ?? about.startedAt ?? '') }))
    .filter(({ ms }) => ms > SILENT_AFTER_MS)
    .sort((one, other) => other.ms - one.ms)
    .map(({ about, ms }) => ({ kind: 'silent', about, minutes: Math.floor(ms / MINUTE) }));
}

/** Worst first: cargo that is spoiling, then cargo that may be, then pickups that are or will be missed. */
export function needsAttention(board: Board, now: Date): Concern[] {
  return [
    ...board.alerts.map((about): Concern => ({ kind: 'temperature', about })),
    ...board.urgentTickets.map((about): Concern => ({ kind: 'ticket', about })),
    ...silentDrivers(board.vehicles, now),
    ...board.unassigned.map((about): Concern => ({ kind: 'unassigned', about })),
    ...board.notStarted.map((about): Concern => ({ kind: 'not_started', about })),
  ];
}
