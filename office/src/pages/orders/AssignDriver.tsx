import { formatPhone, type OrderSummary, staffOrderRoutes, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Action, NothingToConfirm } from '../../components/Action';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/form';
import { Empty, Pending, RowsSkeleton } from '../../components/states';
import { useRead } from '../../store/use-read';

const NONE_FITS = {
  title: 'No driver fits',
  hint: 'It takes an approved driver with a valid licence, whose vehicle is of the booked type and can take the load.',
};

function DriverChoice({ orderId }: { orderId: string }): ReactNode {
  const read = useRead(staffOrderRoutes.fittingDrivers, { id: orderId });
  const drivers = read.data?.items;
  if (!drivers?.length) {
    return (
      <NothingToConfirm>
        {drivers ? <Empty {...NONE_FITS} /> : <Pending read={read} skeleton={<RowsSkeleton rows={2} />} />}
      </NothingToConfirm>
    );
  }
  const options = drivers.map(({ id, name, plate, phone, online, clash }) => ({
    value: id,
    label: name,
    hint: `${plate} · ${clash?.message ?? formatPhone(phone)}`,
    disabled: clash !== null,
    aside: clash ? (
      <Chip label="Busy" />
    ) : (
      <Chip tone={online ? 'success' : 'neutral'} label={online ? 'Online' : 'Offline'} />
    ),
  }));
  return <Choice autoFocus name="driverId" label="Drivers whose vehicle fits" options={options} />;
}

interface AssignProps {
  order: Pick<OrderSummary, 'id' | 'number' | 'status' | 'vehicleType'>;
  offered?: boolean;
}

export function AssignDriver({
  order: { id, number, status, vehicleType },
  offered,
}: AssignProps): ReactNode {
  const isWaiting = status === 'requested' || status === 'unassigned';
  return (
    <Action
      route={staffOrderRoutes.assign}
      start={{ id }}
      offered={offered}
      tone={isWaiting ? 'primary' : 'plain'}
      label={isWaiting ? 'Assign driver' : 'Reassign'}
      title={`${isWaiting ? 'Assign' : 'Reassign'} ${number}`}
      effect={`It needs a ${words.vehicleType[vehicleType].toLowerCase()}. The driver gets the job without accepting it, so ring one who is offline first.`}
      confirm="Assign"
      done={`${number} is assigned`}
    >
      <DriverChoice orderId={id} />
    </Action>
  );
}
