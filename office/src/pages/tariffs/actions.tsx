import { type ResultOf, staffTariffRoutes, type VehicleTariff, words } from '@frostlane/core';
import { mdiPencilOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { Field, FieldRow } from '../../components/form';
import { LimitFields } from '../../components/vehicles';

export function EditTariff({ tariff }: { tariff: VehicleTariff }): ReactNode {
  const label = `Edit ${words.vehicleType[tariff.vehicleType].toLowerCase()}`;
  return (
    <Action
      route={staffTariffRoutes.saveType}
      start={tariff}
      icon={mdiPencilOutline}
      label={label}
      title={label}
      effect="This holds for orders booked from now on. Approved vehicles keep their own limits."
      confirm="Save"
      done="The tariff was saved"
    >
      <FieldRow>
        <Field name="base" label="Base fare" inputMode="decimal" />
        <Field name="perKm" label="Price per km" inputMode="decimal" />
      </FieldRow>
      <LimitFields />
    </Action>
  );
}

export function EditTerms({ terms }: Pick<ResultOf<typeof staffTariffRoutes.get>, 'terms'>): ReactNode {
  return (
    <Action
      route={staffTariffRoutes.saveTerms}
      start={terms}
      icon={mdiPencilOutline}
      label="Edit terms"
      title="Edit terms"
      effect="Booked orders keep their driver’s fee. A customer with a limit of their own keeps it."
      confirm="Save"
      done="The terms were saved"
    >
      <FieldRow>
        <Field name="driverSharePercent" label="Driver’s share, %" inputMode="decimal" />
        <Field name="defaultCreditLimit" label="Default credit limit" inputMode="decimal" />
      </FieldRow>
      <Field
        name="topUpInstructions"
        label="Top-up instructions"
        rows={5}
        hint="Give the bank account to pay into."
      />
    </Action>
  );
}
