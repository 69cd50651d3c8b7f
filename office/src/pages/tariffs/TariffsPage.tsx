import { FROZEN_SURCHARGE_PERCENT, staffTariffRoutes, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card, Section } from '../../components/Card';
import { Facts, Figures } from '../../components/Facts';
import { Page, PendingPage } from '../../components/Page';
import { limitFacts, VehiclePicture } from '../../components/vehicles';
import { useMe, useSpelling } from '../../shell/context';
import { useRead } from '../../store/use-read';
import { EditTariff, EditTerms } from './actions';

export function TariffsPage(): ReactNode {
  const { money } = useSpelling();
  const isAdmin = useMe().role === 'admin';
  const read = useRead(staffTariffRoutes.get, undefined, { follows: ['me'] });
  if (!read.data) return <PendingPage title="Tariffs" read={read} />;

  const { types, terms } = read.data;
  return (
    <Page
      title="Tariffs"
      actions={!isAdmin && <p className="text-label text-muted">Only an administrator can change these.</p>}
    >
      <div className="grid gap-4 md:grid-cols-3">
        {types.map((tariff) => (
          <Card key={tariff.vehicleType} title={words.vehicleType[tariff.vehicleType]}>
            <VehiclePicture type={tariff.vehicleType} />
            <p className="text-display font-semibold">
              {money(tariff.base)}{' '}
              <span className="whitespace-nowrap text-label font-normal text-muted">
                + {money(tariff.perKm)} per km
              </span>
            </p>
            <Facts facts={limitFacts(tariff)} />
            {isAdmin && <EditTariff tariff={tariff} />}
          </Card>
        ))}
      </div>
      <Section title="Terms" aside={isAdmin && <EditTerms terms={terms} />}>
        <Figures
          figures={{
            'Driver’s share': `${Number(terms.driverSharePercent)} %`,
            'Default credit limit': money(terms.defaultCreditLimit),
            'Frozen surcharge (fixed)': `${FROZEN_SURCHARGE_PERCENT} %`,
          }}
        />
      </Section>
      <Card title="Top-up instructions">
        <p dir="auto" className="whitespace-pre-wrap">
          {terms.topUpInstructions}
        </p>
        <p className="text-label text-muted">
          Customers read this in their wallet, beside their own transfer reference.
        </p>
      </Card>
    </Page>
  );
}
