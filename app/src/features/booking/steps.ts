import type { RepeatTrip } from '@frostlane/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useDispatch } from 'react-redux';
import { useAppNavigation } from '../../routes/navigators';
import type { BookingParams } from '../../routes/params';
import { draftRepeating } from './draft';
import { draftChanged } from './slice';

export const STEPS = ['Route', 'Cargo', 'Vehicle', 'Confirm'] as const satisfies (keyof BookingParams)[];

export const useStepNavigation = (): NativeStackNavigationProp<BookingParams> => useNavigation();

/** Opens Confirm from anywhere, with the earlier steps behind it. */
export function useOpenConfirm(): () => void {
  const navigation = useAppNavigation();
  return () => {
    const routes = STEPS.map((name) => ({ name }));
    navigation.popTo('Tabs', { screen: 'NewOrder', params: { state: { routes } } });
  };
}

/** Fills the draft from an earlier order, and opens Confirm with today's price. */
export function useBookAgain(): (order: RepeatTrip) => void {
  const dispatch = useDispatch();
  const openConfirm = useOpenConfirm();
  return (order) => {
    dispatch(draftChanged(draftRepeating(order)));
    openConfirm();
  };
}
