import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { type Shipment, shipmentOf, useDraft, useDraftRestored } from '../../../features/booking';
import { HEADERLESS } from '../../../routes/navigators';
import type { BookingParams } from '../../../routes/params';
import { CargoStep } from './cargo/CargoStep';
import { ConfirmStep } from './confirm/ConfirmStep';
import { RouteStep } from './route/RouteStep';
import { VehicleStep } from './vehicle/VehicleStep';

const Steps = createNativeStackNavigator<BookingParams>();

/** Booking empties the draft a moment before the later steps close. */
function WithShipment({ Step }: { Step: ComponentType<{ shipment: Shipment }> }): ReactNode {
  const shipment = shipmentOf(useDraft());
  return shipment && <Step shipment={shipment} />;
}

export function BookingSteps(): ReactNode {
  if (!useDraftRestored()) return null;
  return (
    <Steps.Navigator screenOptions={HEADERLESS}>
      <Steps.Screen name="Route" component={RouteStep} />
      <Steps.Screen name="Cargo" component={CargoStep} />
      <Steps.Screen name="Vehicle">{() => <WithShipment Step={VehicleStep} />}</Steps.Screen>
      <Steps.Screen name="Confirm">{() => <WithShipment Step={ConfirmStep} />}</Steps.Screen>
    </Steps.Navigator>
  );
}
