import type { BoardOrder } from '@frostlane/core';
import { type ReactNode, useMemo } from 'react';
import { Select } from '../../components/filters';

const byPlate = (vehicles: BoardOrder[]): Record<string, string> => ({
  '': 'All vehicles',
  ...Object.fromEntries(vehicles.map(({ id, plate, number }) => [id, `${plate} · ${number}`])),
});

interface Props {
  vehicles: BoardOrder[];
  chosen: string;
  onChoose(orderId: string): void;
}

/** The keyboard's way to a vehicle in a crowd. */
export function VehiclePicker({ vehicles, ...choice }: Props): ReactNode {
  const options = useMemo(() => byPlate(vehicles), [vehicles]);
  return (
    // As wide as the chosen option, or the browser would measure every option on each choice.
    <div className="absolute bottom-3 right-3 z-10 [&_select]:[field-sizing:content]">
      <Select label="Choose a vehicle" options={options} {...choice} />
    </div>
  );
}
