import { staffDriverRoutes, words } from '@frostlane/core';
import { mdiTruckCheckOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Card, Notice } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Page, PendingPage } from '../../components/Page';
import { Panels } from '../../components/Panels';
import { contactFacts, DeletedNotice } from '../../components/people';
import { limitFacts, VehiclePicture } from '../../components/vehicles';
import { useSpelling } from '../../shell/context';
import { useRecordId } from '../../store/use-address';
import { useRead } from '../../store/use-read';
import { OrdersTable } from '../orders/OrdersTable';
import { LogTable } from '../staff/LogTable';
import { TicketsTable } from '../tickets/TicketsTable';
import { DriverActions } from './actions';
import { Earnings } from './Earnings';
import { LicenceDay, StandingChip } from './standing';

const NO_JOBS = { title: 'No current jobs', hint: 'The job under way and upcoming ones show here.' };

export function DriverPage(): ReactNode {
  const id = useRecordId();
  const { date } = useSpelling();
  const read = useRead(staffDriverRoutes.get, { id }, { follows: ['me'] });
  const person = read.data;
  if (!person) return <PendingPage title="Driver" parent="/drivers" read={read} />;

  const { driver } = person;
  return (
    <Page
      title={person.name}
      parent="/drivers"
      chips={<StandingChip driver={driver} />}
      actions={driver && <DriverActions id={id} driver={driver} />}
    >
      <DeletedNotice person={person} />
      {driver && !driver.approved && (
        <Notice calm icon={mdiTruckCheckOutline} title="This vehicle waits for your approval">
          Check the plate, the licence and the cooling unit. The driver can’t go online until you approve.
        </Notice>
      )}
      <div className="grid auto-cols-fr gap-4 md:grid-flow-col">
        <Card title="Profile">
          <Facts
            facts={{
              ...contactFacts(person),
              Joined: date(person.createdAt),
              'Licence until': driver && <LicenceDay day={driver.licenceExpiry} />,
            }}
          />
        </Card>
        {driver && (
          <Card title={words.vehicleType[driver.vehicleType]}>
            <div className="grid grid-cols-[36%_1fr] items-center gap-5">
              <VehiclePicture type={driver.vehicleType} />
              <Facts facts={{ Plate: driver.plate, ...limitFacts(driver) }} />
            </div>
          </Card>
        )}
      </div>
      <Panels
        panels={{
          earnings: ['Earnings', <Earnings driverId={id} />],
          jobs: ['Current jobs', <OrdersTable filter={{ driverId: id, list: 'current' }} empty={NO_JOBS} />],
          tickets: ['Tickets', <TicketsTable filter={{ userId: id }} />],
          log: ['Log', <LogTable filter={{ userId: id }} />],
        }}
      />
    </Page>
  );
}
