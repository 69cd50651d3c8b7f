import type { SavedPlaceInput } from '@frostlane/core';

/** Real addresses 12.0 km apart by road, from map data © OpenStreetMap contributors. The rest is made up. */
export const TWELVE_KM_TRIP = {
  pickup: {
    name: 'Central cold store',
    label: 'Rivadavia 2165',
    detail: 'La Comercial',
    lat: -34.8809627,
    lng: -56.1714554,
    contactName: 'Dock office',
    contactPhone: '+59899123456',
    note: 'Dock 3, ring the bell',
  },
  dropoff: {
    name: 'Carrasco branch',
    label: 'Avenida General Rivera 6660',
    detail: 'Carrasco',
    lat: -34.8861791,
    lng: -56.0581569,
    contactName: 'Kitchen',
    contactPhone: '+59894555010',
    note: null,
  },
} satisfies Record<string, SavedPlaceInput>;
