import type { Place, Stop } from '@frostlane/core';
import { useDispatch } from 'react-redux';
import { draftChanged, type End, toDraftStop, useStops } from '../../../features/booking';
import { useAppNavigation } from '../../../routes/navigators';

/** Opens the contact form for an address, or returns to one that is open, with what was typed in it. */
export function useChooseAddress(end: End | undefined): (place: Place | Stop) => void {
  const navigation = useAppNavigation();
  return (place) =>
    navigation.navigate('PlaceDetails', end ? { end, place } : { place }, { pop: true, merge: true });
}

/** Puts a stop in the draft. After the pickup, it goes straight on to a drop-off that is still missing. */
export function useChooseStop(): (end: End, stop: Stop) => void {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { dropoff } = useStops();
  return (end, stop) => {
    dispatch(draftChanged({ [end]: toDraftStop(stop) }));
    navigation.popToTop();
    if (end === 'pickup' && !dropoff) navigation.push('FindPlace', { end: 'dropoff' });
  };
}
