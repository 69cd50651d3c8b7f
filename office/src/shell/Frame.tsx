import { SECOND } from '@frostlane/core';
import { mdiCheckCircle, mdiWifiOff } from '@mdi/js';
import { type ReactNode, useEffect, useRef } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { Icon } from '../components/Icon';
import { api } from '../store/api';
import { toastChanged } from '../store/session';
import { useOfficeDispatch, useSession } from '../store/store';
import { Sidebar, SidebarHead } from './Sidebar';

const COLUMNS = 'grid min-h-screen min-w-[680px] grid-cols-[76px_1fr] lg:grid-cols-[220px_1fr]';

function Toast(): ReactNode {
  const dispatch = useOfficeDispatch();
  const toast = useSession((session) => session.toast);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastChanged(undefined)), 5 * SECOND);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return (
    <div role="status" className="pointer-events-none fixed inset-x-0 bottom-8 z-30 flex justify-center">
      {toast && (
        <p className="flex items-center gap-2 rounded-full bg-ink px-5 py-3 font-medium text-white shadow-lg">
          <Icon path={mdiCheckCircle} className="text-brand" />
          {toast.text}
        </p>
      )}
    </div>
  );
}

function OutOfDate(): ReactNode {
  const dispatch = useOfficeDispatch();
  const offline = useSession((session) => session.offline);
  const behind = useSession((session) => Boolean(session.readsBehind));
  if (!offline && !behind) return null;
  return (
    <p
      role="alert"
      className="sticky top-0 z-20 flex items-center gap-2 bg-slate px-7 py-2 text-label text-white"
    >
      <Icon path={mdiWifiOff} size={16} />
      <strong className="font-semibold">{offline ? 'Offline.' : 'This page couldn’t refresh.'}</strong>
      What you see may be out of date.
      {offline ? (
        ' Reconnecting…'
      ) : (
        <button
          type="button"
          className="font-semibold underline focus-visible:outline-white"
          onClick={() => dispatch(api.util.invalidateTags(['news']))}
        >
          Retry
        </button>
      )}
    </p>
  );
}

export function Frame(): ReactNode {
  const { pathname } = useLocation();
  const main = useRef<HTMLElement>(null);
  // So that the next Tab is in the new page, and a screen reader starts there.
  useEffect(() => main.current?.focus({ preventScroll: true }), [pathname]);

  return (
    <div className={COLUMNS}>
      <Sidebar />
      <main ref={main} tabIndex={-1} className="flex flex-col outline-none focus-visible:outline-none">
        <OutOfDate />
        <Outlet key={pathname} />
        <Toast />
      </main>
      <ScrollRestoration />
    </div>
  );
}

/** With no sections, for when the office can't show itself yet. */
export function BareFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className={COLUMNS}>
      <div className="bg-ink px-3.5">
        <SidebarHead />
      </div>
      <main className="flex flex-col px-7 py-[86px]">{children}</main>
    </div>
  );
}
