import type { Preferences, User } from '@frostlane/core';
import { useSavePreferencesMutation, useUser } from '../../../store/endpoints/account';

interface Controls {
  /** With a change that is still on its way, so that a tap shows at once. */
  shown: Pick<User, keyof Preferences>;
  /** Resolves to whether it was saved. */
  change(change: Preferences): Promise<boolean>;
  error?: { message?: string };
}

export function usePreferences(): Controls {
  const [save, { isLoading, originalArgs, error }] = useSavePreferencesMutation();
  return {
    shown: { ...useUser(), ...(isLoading && originalArgs) },
    change: async (change) => !(await save(change)).error,
    error,
  };
}
