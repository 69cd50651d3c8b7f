import type { Problem } from '@frostlane/core';
import { roadClosed, toImageUrl, VEHICLE_ART } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Button } from './Button';

export interface EmptyWords {
  title: string;
  hint: string;
}

export function Empty({
  title,
  hint,
  art = VEHICLE_ART.small_van,
  children,
}: EmptyWords & { art?: string; children?: ReactNode }): ReactNode {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <img src={toImageUrl(art)} alt="" className="mb-4 size-32 rounded-full bg-brand-tint p-3" />
      <p className="text-heading font-semibold">{title}</p>
      <p className="mt-1 max-w-md text-label text-muted">{hint}</p>
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}

export const describeProblem = ({ fields = {}, message }: Problem): string =>
  Object.values(fields)[0] ?? message;

export function Failed({ error, retry }: { error: Problem; retry(): void }): ReactNode {
  const hint = `${describeProblem(error)}.`;
  if (error.code === 'not_found' || error.fields?.id) {
    return (
      <Empty
        art={roadClosed}
        title="We can’t find that"
        hint="Check the address. It may also have gone with a deleted account."
      />
    );
  }
  if (error.code === 'invalid') return <Empty title="Check the search or filter" hint={hint} />;
  return (
    <div role="alert">
      <Empty art={roadClosed} title="That didn’t load" hint={hint}>
        <Button tone="primary" label="Retry" onClick={retry} />
      </Empty>
    </div>
  );
}

export function RowsSkeleton({ rows = 5 }: { rows?: number }): ReactNode {
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="flex flex-col gap-3 p-4 motion-safe:animate-pulse"
    >
      {Array.from({ length: rows }, (_, row) => (
        <div key={row} className="h-12 rounded-xl bg-tile" />
      ))}
    </div>
  );
}

export function PageSkeleton(): ReactNode {
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="grid grid-cols-4 grid-rows-[76px_420px] gap-4 *:rounded-card *:bg-tile motion-safe:animate-pulse"
    >
      <div />
      <div />
      <div />
      <div />
      <div className="col-span-3" />
      <div />
    </div>
  );
}
