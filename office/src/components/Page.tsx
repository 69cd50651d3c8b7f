import { mdiChevronLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import type { Read } from '../store/use-read';
import { IconButton } from './Button';
import { PageSkeleton, Pending } from './states';

const LONG_TITLE = 48;

interface PageProps {
  title: string;
  /** Where Back leads when the page was opened by its address. */
  parent?: string;
  chips?: ReactNode;
  actions?: ReactNode;
  /** As tall as the window, for a page whose parts scroll by themselves. */
  fills?: boolean;
  children: ReactNode;
}

export function Page({ title, parent, chips, actions, fills, children }: PageProps): ReactNode {
  const navigate = useNavigate();
  const goBack = (to: string): void => void (history.state?.idx > 0 ? navigate(-1) : navigate(to));
  return (
    <div
      className={`flex flex-col gap-[18px] px-7 py-6 ${fills ? 'min-h-[600px] grow md:basis-0' : 'mx-auto w-full max-w-[1500px]'}`}
    >
      <title>{`${title} · Frostlane`}</title>
      <div className="flex min-h-11 shrink-0 flex-wrap items-center justify-between gap-x-4 gap-y-3">
        <div className="flex items-center gap-2">
          {parent && <IconButton icon={mdiChevronLeft} label="Back" onClick={() => goBack(parent)} />}
          <h1
            className={`font-semibold ${title.length > LONG_TITLE ? 'text-title' : 'text-display'} ${parent ? 'mx-1.5' : ''}`}
          >
            <bdi>{title}</bdi>
          </h1>
          {chips}
        </div>
        <div className="flex flex-wrap items-center gap-2.5">{actions}</div>
      </div>
      {children}
    </div>
  );
}

/** Stands in for a page until its record has come. */
export function PendingPage({
  read,
  ...page
}: Pick<PageProps, 'title' | 'parent'> & { read: Read<unknown> }): ReactNode {
  return (
    <Page {...page}>
      <Pending read={read} skeleton={<PageSkeleton />} />
    </Page>
  );
}
