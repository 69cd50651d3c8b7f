import type { ReactNode } from 'react';

type Pairs = Record<string, ReactNode>;

/** Labels with their values. A fact with no value is left out. */
export function Facts({ facts }: { facts: Pairs }): ReactNode {
  return (
    <dl className="flex flex-col gap-2 text-label">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label} className="flex justify-between gap-4">
            <dt className="shrink-0 text-muted">{label}</dt>
            <dd className="whitespace-pre-wrap text-right font-medium">
              <bdi>{value}</bdi>
            </dd>
          </div>
        ))}
    </dl>
  );
}

/** A row of tiles. A figure that has not come yet shows as a dash. */
export function Figures({ figures }: { figures: Pairs }): ReactNode {
  return (
    <dl className="grid auto-cols-fr grid-flow-col gap-2 md:gap-4">
      {Object.entries(figures).map(([label, value]) => (
        <div key={label} className="flex flex-col justify-between rounded-card bg-tile p-3 md:px-[18px]">
          <dt className="text-caption text-muted md:text-label">{label}</dt>
          <dd className="text-heading/8 font-semibold md:text-title/8 xl:text-display">{value ?? '–'}</dd>
        </div>
      ))}
    </dl>
  );
}
