import { type DriverState, staffDriverRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { Field, LAST_DAY } from '../../components/form';
import { LimitFields } from '../../components/vehicles';

export function DriverActions({ id, driver }: { id: string; driver: DriverState }): ReactNode {
  const { plate, approved, suspended, licenceExpiry } = driver;
  const approval = approved
    ? {
        label: 'Change limits',
        title: `Limits of ${plate}`,
        confirm: 'Save',
        done: 'The limits were changed',
      }
    : { label: 'Approve', title: `Approve ${plate}`, confirm: 'Approve', done: `${plate} is approved` };
  return (
    <>
      <Action
        route={staffDriverRoutes.suspend}
        start={{ id }}
        offered={!suspended}
        tone="danger"
        label="Suspend"
        title="Suspend this driver?"
        effect="They get no new work, and their upcoming jobs go back on offer. A job under way goes on."
        confirm="Suspend"
        done="The driver is suspended"
      >
        <Field name="reason" label="Reason" rows={3} hint="The driver will read this." />
      </Action>
      <Action
        route={staffDriverRoutes.reinstate}
        start={{ id }}
        offered={suspended}
        label="Reinstate"
        title="End the suspension?"
        effect="The driver is told, and can go online again."
        confirm="Reinstate"
        done="The suspension has ended"
      />
      <Action
        route={staffDriverRoutes.setLicence}
        start={{ id, licenceExpiry }}
        label="Change licence date"
        title="Change the licence date"
        effect="A licence is valid through its last day. After that the driver can’t go online."
        confirm="Save"
        done="The licence date was changed"
      >
        <Field name="licenceExpiry" label="Licence expiry" type="date" max={LAST_DAY} />
      </Action>
      <Action
        {...approval}
        route={staffDriverRoutes.approve}
        start={{ id, ...driver }}
        tone={approved ? 'plain' : 'primary'}
        effect="The driver is offered only loads that are within these limits."
      >
        <LimitFields />
      </Action>
    </>
  );
}
