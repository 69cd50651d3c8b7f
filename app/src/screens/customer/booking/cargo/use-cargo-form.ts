import { cargoInput, pickupTimeProblem, type VehicleType } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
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
  const [blocked, setBlocked] = useState(false);
  const { control, getValues, handleSubmit, setError, setFocus, watch } = useForm<Typed, unknown, Cargo>({
    resolver: zodResolver(cargoInput),
    defaultValues: useDraft().cargo,
  });

  useEffect(() => {
    const typing = watch((_, { name }) => name && dispatch(draftChanged({ cargo: { ...getValues() } })));
    return typing.unsubscribe;
  }, [dispatch, getValues, watch]);

  function next(switchTo?: VehicleType): Promise<unknown> {
    if (switchTo) dispatch(draftChanged({ vehicleType: switchTo }));
    const misfit = switchTo ? undefined : fitProblem?.field;
    setBlocked(misfit !== undefined);
    return handleSubmit(({ scheduledAt }) => {
      const message = scheduledAt && pickupTimeProblem(new Date(scheduledAt), clock.now());
      if (message) return setError('scheduledAt', { message });
      if (misfit) return setFocus(misfit);
      Keyboard.dismiss();
      steps.navigate('Vehicle');
    })();
  }

  return { control, next, fitProblem: blocked ? fitProblem : undefined };
}
