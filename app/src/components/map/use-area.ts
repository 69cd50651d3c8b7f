import { type LngLat, toLngLat } from '@frostlane/core';
import { useMemo } from 'react';
import { useOperatorQuery } from '../../store/endpoints/account';

/** Two corners of the area that the carrier serves, or none until it is known. */
export function useArea(): LngLat[] {
  const area = useOperatorQuery(undefined, { refetchOnMountOrArgChange: false }).data?.area;
  return useMemo(() => (area ? [area.southWest, area.northEast].map(toLngLat) : []), [area]);
}
