import { type LateReport, MINUTE, type StaffOrder, type StatusEvent, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { useSpelling } from '../../shell/context';

type Step = Pick<StatusEvent, 'status' | 'at' | 'receivedAt' | 'note'> & { by?: string };

function Steps({ steps }: { steps: Step[] }): ReactNode {
  const { when, time } = useSpelling();
  return (
    <ol className="text-label">
      {steps.map(({ status, at, receivedAt, note, by }, index) => (
        <li
          key={index}
          className="group relative ml-1.5 border-l-2 pb-3.5 pl-4 last:border-transparent last:pb-0"
        >
          <span className="absolute -left-[7px] top-0 size-3 rounded-full border-2 border-ink bg-ink group-last:bg-brand" />
          <div className="relative -top-1">
            <p className="flex justify-between gap-3 font-semibold">
              {words.status[status]}
              <time dateTime={at} className="shrink-0 font-normal text-muted">
                {when(at)}
              </time>
            </p>
            <p className="text-caption text-muted">
              <bdi>{by ?? 'Automatic'}</bdi>
              {Date.parse(receivedAt) - Date.parse(at) > MINUTE && ` · reached us ${time(receivedAt)}`}
            </p>
            {note && <bdi className="whitespace-pre-wrap">{note}</bdi>}
          </div>
        </li>
      ))}
    </ol>
  );
}

export function TimelineCard({ order }: { order: StaffOrder }): ReactNode {
  return (
    <Card title="Timeline">
      <Steps steps={order.events.map((event) => ({ ...event, by: order.actors[event.byUserId ?? ''] }))} />
    </Card>
  );
}

function toStep({ recipientName, cashCollected, driverName, ...report }: LateReport): Step {
  const cash = cashCollected ? 'Cash collected' : 'Cash not received';
  const proof = [recipientName && `Received by ${recipientName}`, cashCollected !== null && cash];
  return { ...report, by: driverName, note: proof.filter(Boolean).join('\n') };
}

export function LateReportsCard({ order }: { order: StaffOrder }): ReactNode {
  if (order.lateReports.length === 0) return null;
  return (
    <Card title="Late reports">
      <p className="text-label text-muted">The driver’s phone sent these after the order had moved on.</p>
      <Steps steps={order.lateReports.map(toStep)} />
    </Card>
  );
}
