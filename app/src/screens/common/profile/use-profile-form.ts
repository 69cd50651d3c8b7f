import { formatPhone, type Profile, profileInput, type User } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, type DefaultValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { showFailure } from '../../../components/form/show-failure';
import { useSaveProfileMutation, useUser } from '../../../store/endpoints/account';

type Typed = z.input<typeof profileInput>;

export interface ProfileForm {
  control: Control<Typed, unknown, Profile>;
  save(): Promise<unknown>;
  saving: boolean;
  error?: string;
}

function knownValues(role: Profile['role'], user: User): DefaultValues<Typed> {
  const { name, businessName, businessType, driver, authSubject } = user;
  const phone = user.phone || (authSubject?.startsWith('+') ? authSubject : '');
  return { role, name, phone: formatPhone(phone), businessName, businessType, ...driver };
}

export function useProfileForm(role: Profile['role'], onSaved?: () => void): ProfileForm {
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm<Typed, unknown, Profile>({
    resolver: zodResolver(profileInput),
    defaultValues: knownValues(role, useUser()),
  });
  const save = form.handleSubmit(async (profile) => {
    const { error } = await saveProfile(profile);
    if (error) showFailure(form, error);
    else onSaved?.();
  });
  const { isSubmitting, errors } = form.formState;
  return { control: form.control, save, saving: isSubmitting, error: errors.root?.message };
}
