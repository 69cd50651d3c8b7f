import { authRoutes, operatorRoutes, type User, userRoutes, vehicleRoutes } from '@frostlane/core';
import { api, calling } from '../api';
import { onSuccess } from '../on-success';

/** For a mutation that answers with the user. */
export const keepUser = onSuccess((value: User) =>
  accountQueries.util.upsertQueryEntries([{ endpointName: 'me', arg: undefined, value }]),
);

const accountQueries = api.injectEndpoints({
  endpoints: (build) => ({
    operator: build.query({ ...calling(operatorRoutes.get), providesTags: ['operator'] }),
    vehicleTypes: build.query({ ...calling(vehicleRoutes.types), providesTags: ['operator'] }),
    me: build.query({ ...calling(userRoutes.me), providesTags: ['me'] }),
  }),
});

export const accountApi = accountQueries.injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation(calling(authRoutes.start)),
    verifyCode: build.mutation(calling(authRoutes.verify)),
    saveProfile: build.mutation({ ...calling(userRoutes.saveProfile), onQueryStarted: keepUser }),
    savePreferences: build.mutation({ ...calling(userRoutes.savePreferences), onQueryStarted: keepUser }),
  }),
});

export const {
  useOperatorQuery,
  useVehicleTypesQuery,
  useMeQuery,
  useSendCodeMutation,
  useVerifyCodeMutation,
  useSaveProfileMutation,
  useSavePreferencesMutation,
} = accountApi;

/** The signed-in user, for any screen behind sign-in. */
export function useUser(): User {
  const { user } = accountApi.endpoints.me.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ user: data }),
  });
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}

export const useRole = (): 'customer' | 'driver' => (useUser().driver ? 'driver' : 'customer');
