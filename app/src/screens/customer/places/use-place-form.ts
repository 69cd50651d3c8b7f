import { contactInput, formatPhone, metresBetween } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { showFailure } from '../../../components/form/show-failure';
import { useAppNavigation } from '../../../routes/navigators';
import type { StackParams } from '../../../routes/params';
import { useUser } from '../../../store/endpoints/account';
import { useEditPlaceMutation, useSavePlaceMutation } from '../../../store/endpoints/places';
import { asStop, useKnownPlaces } from './known-places';
import { useChooseStop } from './use-choose';

const SAME_DOOR_METRES = 5;

/** A place with no name typed goes by its address. */
const detailsInput = contactInput.extend({ name: z.string().trim() });

interface PlaceForm {
  form: UseFormReturn<z.input<typeof detailsInput>, unknown, z.output<typeof detailsInput>>;
  /** Whether submitting saves a place. */
  keeps: boolean;
  /** Missing where that is not the customer's choice. */
  setKeeps?(keeps: boolean): void;
  submit(): Promise<unknown>;
}

/** The contact form for one end of the draft or, with no `end`, for a saved place. */
export function usePlaceForm({ end, place, editing }: StackParams['PlaceDetails']): PlaceForm {
  const navigation = useAppNavigation();
  const chooseStop = useChooseStop();
  const [savePlace] = useSavePlaceMutation();
  const [editPlace] = useEditPlaceMutation();
  const [keeps, setKeeps] = useState(!end);
  const user = useUser();
  const { saved, recent } = useKnownPlaces();

  const known = [...saved, ...recent].find((each) => metresBetween(each, place) <= SAME_DOOR_METRES);
  const earlier = 'contactName' in place ? place : known;
  const form = useForm({
    resolver: zodResolver(detailsInput),
    defaultValues: {
      name: editing && editing.name !== editing.label ? editing.name : '',
      contactName: earlier?.contactName ?? user.name,
      contactPhone: formatPhone(earlier?.contactPhone ?? user.phone),
      note: earlier?.note ?? '',
    },
  });

  const submit = form.handleSubmit(async (details) => {
    const { label, detail, lat, lng } = place;
    const stop = { label, detail, lat, lng, ...details, name: details.name || label };
    if (keeps) {
      const { error } = await (editing ? editPlace({ ...stop, id: editing.id }) : savePlace(stop));
      if (error) return showFailure(form, error);
    }
    if (end) chooseStop(end, keeps ? asStop(stop) : stop);
    else navigation.popTo('SavedPlaces');
  });

  const alreadySaved = saved.some((each) => each === known);
  return { form, submit, keeps, setKeeps: end && (keeps || !alreadySaved) ? setKeeps : undefined };
}
