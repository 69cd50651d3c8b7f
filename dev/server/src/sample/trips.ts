import type { ArgsOf, orderRoutes } from '@frostlane/core';

type Booking = ArgsOf<typeof orderRoutes.book>;

export interface SampleTrip extends Omit<Booking, 'vehicleType' | 'priceQuote'> {
  /** At loading, on the way and at delivery. None: the customer cancels. */
  readings: number[];
}

/** Real places, from map data © OpenStreetMap contributors. The contacts are made up. */
export const STOPS = {
  coldStore: {
    label: 'Frigorífico Kali',
    detail: 'Porongos 2944',
    lat: -34.8753327,
    lng: -56.1761316,
    contactName: 'Dock office',
    contactPhone: '+59899123456',
    note: 'Dock 3',
  },
  market: {
    label: 'Mercado Agrícola',
    detail: 'José L. Terra 2220',
    lat: -34.8870058,
    lng: -56.1834043,
    contactName: 'Kitchen',
    contactPhone: '+59894555010',
    note: 'Back door, ring the bell',
  },
  fishPlant: {
    label: 'Fripur',
    detail: 'Avenida General Rondeau 2260',
    lat: -34.8880704,
    lng: -56.1928354,
    contactName: 'Dispatch desk',
    contactPhone: '+59899123457',
  },
  wholesaler: {
    label: 'Mercado Modelo',
    detail: 'Trento 2903',
    lat: -34.8724087,
    lng: -56.1540411,
    contactName: 'Stall 14',
    contactPhone: '+59899123458',
  },
  warehouse: {
    label: 'CDA Logistica',
    detail: 'Cotopaxi 3401',
    lat: -34.8457835,
    lng: -56.1613206,
    contactName: 'Gatehouse',
    contactPhone: '+59899123459',
  },
  cafe: {
    label: 'Café Brasilero',
    detail: 'Ituzaingó 1447',
    lat: -34.9056691,
    lng: -56.204693,
    contactName: 'Counter',
    contactPhone: '+59894555011',
  },
} satisfies Record<string, Booking['pickup']>;

const { coldStore, market, fishPlant, wholesaler, warehouse, cafe } = STOPS;
const chilled = { tempClass: 'chilled', pallets: 1, readings: [2.8, 3.4, 3.2] } satisfies Partial<SampleTrip>;
const frozen = {
  tempClass: 'frozen',
  pallets: 1,
  readings: [-21, -20.2, -19.5],
} satisfies Partial<SampleTrip>;

const dairy: SampleTrip = {
  ...chilled,
  pickup: coldStore,
  dropoff: market,
  weightKg: 500,
  description: 'Cheese and yoghurt',
  paymentMethod: 'wallet',
};
const fish: SampleTrip = {
  ...frozen,
  pickup: fishPlant,
  dropoff: cafe,
  weightKg: 120,
  description: 'Hake fillets',
  paymentMethod: 'wallet',
};
const produce: SampleTrip = {
  ...chilled,
  pickup: wholesaler,
  dropoff: cafe,
  weightKg: 300,
  description: 'Produce',
  paymentMethod: 'cash',
};
const stock: SampleTrip = {
  ...frozen,
  pickup: warehouse,
  dropoff: coldStore,
  weightKg: 6200,
  pallets: 10,
  description: 'Beef quarters',
  reference: 'PO 2291',
  paymentMethod: 'invoice',
};

/** Each day's trips, ending yesterday. The short dairy run comes last, so that it leads "Book again". */
export const WEEK: SampleTrip[][] = [
  [produce, fish, dairy],
  [stock, produce],
  [dairy, { ...fish, readings: [] }, produce],
  [produce, { ...fish, readings: [-20.5, -14.5, -18.6] }],
  [{ ...dairy, paymentMethod: 'invoice' }, produce],
  [produce, fish, dairy],
];
