import {
  authRoutes,
  type Badges,
  MAX_BADGE_COUNT,
  MINUTE,
  staffBoardRoutes,
  toRequest,
} from '@frostlane/core';
import {
  mdiCashMultiple,
  mdiFormatListBulleted,
  mdiLifebuoy,
  mdiLogout,
  mdiRadar,
  mdiShieldAccountOutline,
  mdiStorefrontOutline,
  mdiTagOutline,
  mdiTruckOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { Icon } from '../components/Icon';
import { ROLE_WORDS } from '../components/people';
import { api } from '../store/api';
import { signedOut } from '../store/session';
import { useOfficeDispatch } from '../store/store';
import { useRead } from '../store/use-read';
import { useMe } from './context';
import { Wordmark } from './Wordmark';

const SECTIONS: { to: string; label: string; icon: string; badge?: keyof Badges }[] = [
  { to: '/', label: 'Live board', icon: mdiRadar },
  { to: '/orders', label: 'Orders', icon: mdiFormatListBulleted },
  { to: '/drivers', label: 'Drivers', icon: mdiTruckOutline, badge: 'driversToApprove' },
  { to: '/customers', label: 'Customers', icon: mdiStorefrontOutline },
  { to: '/tickets', label: 'Tickets', icon: mdiLifebuoy, badge: 'openTickets' },
  { to: '/money', label: 'Money', icon: mdiCashMultiple },
  { to: '/tariffs', label: 'Tariffs', icon: mdiTagOutline },
  { to: '/staff', label: 'Staff and log', icon: mdiShieldAccountOutline },
];

const ROW =
  'group relative flex h-11 shrink-0 items-center gap-3 rounded-full px-3.5 text-[14px] font-medium text-night-muted hover:bg-night-top focus-visible:outline-white aria-[current]:bg-brand aria-[current]:text-ink';

function Badge({ count = 0 }: { count?: number }): ReactNode {
  if (count === 0) return null;
  return (
    <span className="-right-2 -top-0.5 max-lg:absolute ml-auto shrink-0 rounded-full bg-brand px-2 text-caption font-semibold text-ink group-aria-[current]:bg-white lg:group-aria-[current]:bg-ink lg:group-aria-[current]:text-white">
      {count < MAX_BADGE_COUNT ? count : `${MAX_BADGE_COUNT - 1}+`}
      <span className="sr-only"> waiting</span>
    </span>
  );
}

export function SidebarHead(): ReactNode {
  return (
    <div className="px-[5px] pb-6 pt-[22px] lg:px-2 max-lg:[&_span]:sr-only">
      <Wordmark />
    </div>
  );
}

function RowLabel({ icon, label }: { icon: string; label: string }): ReactNode {
  return (
    <>
      <Icon path={icon} />
      <span className="max-lg:sr-only">{label}</span>
      <span aria-hidden title={label} className="absolute inset-0 lg:hidden" />
    </>
  );
}

export function Sidebar(): ReactNode {
  const me = useMe();
  const dispatch = useOfficeDispatch();
  const [write] = api.useWriteMutation();
  const badges = useRead(staffBoardRoutes.badges, undefined, {
    follows: ['me', 'ticket'],
    pollingInterval: MINUTE,
  });

  async function signOut(): Promise<void> {
    await write(toRequest(authRoutes.signOut, undefined));
    dispatch(signedOut());
  }

  return (
    <header className="sticky top-0 flex h-screen flex-col overflow-y-auto bg-ink px-3.5 pb-4">
      <SidebarHead />
      <nav aria-label="Sections" className="flex flex-1 flex-col gap-0.5">
        {SECTIONS.map(({ to, label, icon, badge }) => (
          <NavLink key={to} to={to} end={to === '/'} className={ROW}>
            <RowLabel icon={icon} label={label} />
            {badge && <Badge count={badges.data?.[badge]} />}
          </NavLink>
        ))}
      </nav>
      <div className="mx-3.5 mb-2 mt-4 border-t border-night-top pt-4 text-caption max-lg:hidden">
        <p className="truncate font-medium text-white" title={me.authSubject ?? ''}>
          {me.authSubject}
        </p>
        <p className="text-night-muted">{me.role && ROLE_WORDS[me.role]}</p>
      </div>
      <button type="button" className={ROW} onClick={() => void signOut()}>
        <RowLabel icon={mdiLogout} label="Sign out" />
      </button>
    </header>
  );
}
