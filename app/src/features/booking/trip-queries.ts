import {
  pointText,
  type Quote,
  type RoadRoute,
  STOPS_TOO_CLOSE,
  stopsAreApart,
  type Trip,
} from '@frostlane/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Query } from '../../components/Loadable';
import { useQuoteQuery, useTripRouteQuery } from '../../store/endpoints/booking';
import { useRetryWhenOnline } from '../connection';
import type { End } from './draft';
import { useStops } from './slice';

/** The road between the draft's stops, or what is wrong at either end. */
export function useDraftRoute(): { road?: RoadRoute; problems: Partial<Record<End, string>> } {
  const { pickup, dropoff } = useStops();
  const apart = pickup && dropoff && stopsAreApart({ pickup, dropoff });
  const { currentData, error, isError } = useTripRouteQuery(
    apart ? { from: pointText(pickup), to: pointText(dropoff) } : skipToken,
  );
  if (apart === false) return { problems: { dropoff: STOPS_TOO_CLOSE } };
  const fields = isError && 'fields' in error ? error.fields : undefined;
  return { road: currentData, problems: { pickup: fields?.from, dropoff: fields?.to } };
}

/** Without `fresh`, the price that an earlier step showed stays, so it never changes under a thumb. */
export function useQuote(trip: Trip, { fresh }: { fresh: boolean }): Query<Quote> {
  const { pickup, dropoff, tempClass, weightKg, pallets } = trip;
  const quote = useQuoteQuery(
    { pickup, dropoff, tempClass, weightKg, pallets },
    { refetchOnMountOrArgChange: fresh },
  );
  useRetryWhenOnline(quote);
  return quote;
}
