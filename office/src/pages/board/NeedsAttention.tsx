import { type Board, formatCount, MOST_PROBLEMS, needsAttention } from '@frostlane/core';
import { bell } from '@frostlane/core/art';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { CARD, Section } from '../../components/Card';
import { Empty } from '../../components/states';
import { useNow } from '../../live/clock';
import { latestPosition } from '../../live/positions';
import { useSession } from '../../store/store';
import { ConcernCard } from './ConcernCard';

const AT_A_TIME = 20;

export function NeedsAttention({ board }: { board: Board }): ReactNode {
  const now = useNow();
  const offline = useSession((session) => session.offline);
  const [shown, setShown] = useState(AT_A_TIME);

  // While this desk is offline every driver would seem silent.
  const vehicles = offline
    ? []
    : board.vehicles.map((order) => ({ ...order, lastPing: latestPosition(order) }));
  const concerns = needsAttention({ ...board, vehicles }, now);
  const isCut = [board.alerts, board.urgentTickets, board.unassigned, board.notStarted].some(
    ({ length }) => length >= MOST_PROBLEMS,
  );
  const count = concerns.length > 0 && (
    <span className="text-label text-muted">
      {formatCount(concerns.length)}
      {isCut && ' or more'}
    </span>
  );

  return (
    <Section title="Needs attention" aside={count} className="shrink-0 md:w-[clamp(310px,34%,420px)]">
      {concerns.length === 0 ? (
        <div className={`${CARD} grid flex-1 place-items-center`}>
          <Empty
            art={bell}
            title="All clear"
            hint="Temperature flags, urgent tickets, silent drivers and orders with no driver show up here."
          />
        </div>
      ) : (
        <ol className="grid gap-3 max-md:grid-cols-2 md:overflow-y-auto md:pb-2">
          {concerns.slice(0, shown).map((concern) => (
            <ConcernCard key={concern.kind + concern.about.id} concern={concern} now={now} />
          ))}
          {concerns.length > shown && (
            <li className="col-span-full grid">
              <Button tone="quiet" label="Show more" onClick={() => setShown(shown + AT_A_TIME)} />
            </li>
          )}
        </ol>
      )}
    </Section>
  );
}
