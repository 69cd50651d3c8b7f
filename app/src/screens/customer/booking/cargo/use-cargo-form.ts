import { cargoInput, pickupTimeProblem, type VehicleType } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import type { z } from 'zod';
import {
  draftChanged,
  findFitProblem,
  type FitProblem,
  shipmentOf,
  useDraft,
  useDraftRoute,
  useStepNavigation,
} from '../../../../features/booking';
import { useSession } from '../../../../features/session';
import { useVehicleTypesQuery } from '../../../../store/endpoints/account';

type Typed = z.input<typeof cargoInput>;
type Cargo = z.output<typeof cargoInput>;

export interface CargoFieldProps {
  control: Control<Typed, unknown, Cargo>;
  /** Shown once Next has met it. */
  fitProblem?: FitProblem;
}

interface CargoForm extends CargoFieldProps {
  page: RefObject<ScrollView | null>;
  next(switchTo?: VehicleType): Promise<unknown>;
}

function useFitProblem(): FitProblem | undefined {
  const draft = useDraft();
  const tariffs = useVehicleTypesQuery().data?.items;
  const { road } = useDraftRoute();
  const load = shipmentOf(draft);
  return tariffs && load && findFitProblem(tariffs, load, draft.vehicleType, road?.distanceKm ?? 0);
}

export function useCargoForm(): CargoForm {
  const dispatch = useDispatch();
  const steps = useStepNavigation();
  const { clock } = useSession();
  const fitProblem = useFitProblem();
  const page = useRef<ScrollView>(null);
  const [blocked, setBlocked] = useState(false);
  const { control, getValues, handleSubmit, setError, setFocus, watch } = useForm<Typed, unknown, Cargo>({
    resolver: zodResolver(cargoInput),
    defaultValues: useDraft().cargo,
  });

  useEffect(() => {
    const typing = watch((_, { name }) => name && dispatch(draftChanged({ cargo: { ...getValues() } })));
    return typing.unsubscribe;
  }, [dispatch, getValues, watch]);

  /** Brings a field's error into view. Only a text field can do that by taking the focus. */
  function reveal(field: keyof Cargo): void {
    if (field === 'tempClass') page.current?.scrollTo({ y: 0, animated: false });
    else if (field === 'scheduledAt') page.current?.scrollToEnd({ animated: false });
    else setFocus(field);
  }

  function next(switchTo?: VehicleType): Promise<unknown> {
    if (switchTo) dispatch(draftChanged({ vehicleType: switchTo }));
    const misfit = switchTo ? undefined : fitProblem?.field;
    setBlocked(misfit !== undefined);
    return handleSubmit(
      ({ scheduledAt }) => {
        const message = scheduledAt && pickupTimeProblem(new Date(scheduledAt), clock.now());
        if (message) setError('scheduledAt', { message });
        if (misfit || message) return reveal(misfit ?? 'scheduledAt');
        Keyboard.dismiss();
        steps.navigate('Vehicle');
      },
      ({ tempClass }) => tempClass && reveal('tempClass'),
    )();
  }

  return { control, page, next, fitProblem: blocked ? fitProblem : undefined };
}
