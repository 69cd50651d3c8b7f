import type { Problem } from '@frostlane/core';
import { noMatch, roadClosed, toImageUrl, VEHICLE_ART } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import type { Read } from '../store/use-read';
import { Button } from './Button';

export interface EmptyLook {
  title: string;
  hint: string;
  art?: string;
}

export function Empty({
  title,
  hint,
  art = VEHICLE_ART.small_van,
  children,
}: EmptyLook & { children?: ReactNode }): ReactNode {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <div className="mb-4 rounded-full bg-brand-tint p-4">
        <img src={toImageUrl(art)} alt="" className="size-24" />
      </div>
      <p className="text-heading font-semibold">{title}</p>
      <p className="mt-1 max-w-md text-balance text-label text-muted">{hint}</p>
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}

export function Blocked(props: EmptyLook & { children?: ReactNode }): ReactNode {
  return <Empty art={roadClosed} {...props} />;
}

export const describeProblem = ({ fields = {}, message }: Problem): string =>
  fields.cursor ? 'This page of the list is gone. Go back a page' : (Object.values(fields)[0] ?? message);

export function Failed({ error, retry }: { error: Problem; retry(): void }): ReactNode {
  const hint = `${describeProblem(error)}.`;
  if (error.code === 'not_found' || error.fields?.id) {
    return (
      <Blocked
        title="We can’t find that"
        hint="Check the address. It may also have gone with a deleted account."
      />
    );
  }
  if (error.code === 'invalid') return <Empty art={noMatch} title="Check the search or filter" hint={hint} />;
  return (
    <div role="alert">
      <Blocked title="That didn’t load" hint={hint}>
        <Button tone="primary" label="Retry" onClick={retry} />
      </Blocked>
    </div>
  );
}

function Skeleton({ blocks, className }: { blocks: number; className: string }): ReactNode {
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className={`grid *:bg-tile motion-safe:animate-pulse ${className}`}
    >
      {Array.from({ length: blocks }, (_, block) => (
        <div key={block} />
      ))}
    </div>
  );
}

export function RowsSkeleton({ rows = 5 }: { rows?: number }): ReactNode {
  return <Skeleton blocks={rows} className="gap-3 p-4 *:h-12 *:rounded-xl" />;
}

export function PageSkeleton(): ReactNode {
  return (
    <Skeleton
      blocks={6}
      className="grid-cols-4 grid-rows-[76px_420px] gap-4 *:rounded-card [&>:nth-child(5)]:col-span-3"
    />
  );
}

/** Stands in for what has not come: a skeleton, or why it failed. */
export function Pending({
  read: { error, retry },
  skeleton = <RowsSkeleton />,
}: {
  read: Read<unknown>;
  skeleton?: ReactNode;
}): ReactNode {
  return error ? <Failed error={error} retry={retry} /> : skeleton;
}
