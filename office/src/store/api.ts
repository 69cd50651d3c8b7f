import { type ApiRequest, type Problem, problemSchema, SECOND, SERVER_TIME_HEADER } from '@frostlane/core';
import { type BaseQueryFn, createApi, type FetchArgs, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { setServerTime } from '../live/clock';
import { SESSION_ENDED, signedOut } from './session';

const UNREACHABLE: Problem = {
  code: 'offline',
  message: 'We can’t reach Frostlane. Check your connection and try again',
};

const fetchJson = fetchBaseQuery({ timeout: 15 * SECOND, cache: 'no-store' });

const baseQuery: BaseQueryFn<FetchArgs, unknown, Problem> = async (request, store) => {
  const currentToken = (): string | null =>
    (store.getState() as { session: { token: string | null } }).session.token;
  const token = currentToken();
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...request.headers };
  const { data, error, meta } = await fetchJson({ ...request, headers }, store, {});
  setServerTime(meta?.response?.headers.get(SERVER_TIME_HEADER));
  if (!error) return { data };

  const problem = problemSchema.safeParse(error.data).data ?? UNREACHABLE;
  if (problem.code === 'signed_out' && token && token === currentToken())
    store.dispatch(signedOut(SESSION_ENDED));
  return { error: problem };
};

async function saveFile(response: Response): Promise<unknown> {
  if (!response.ok) return response.json();
  const link = document.createElement('a');
  link.download = /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '')?.[1] ?? '';
  link.href = URL.createObjectURL(await response.blob());
  link.click();
  URL.revokeObjectURL(link.href);
  return null;
}

/** Core's routes give each call its address and types, so two endpoints serve them all. */
export const api = createApi({
  baseQuery,
  tagTypes: ['news'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    read: build.query<unknown, { url: string; follows: string[] }>({
      query: ({ url }) => ({ url }),
      providesTags: (_data, _error, { follows }) => [
        'news',
        ...follows.map((id) => ({ type: 'news' as const, id })),
      ],
    }),
    write: build.mutation<unknown, ApiRequest & { requestKey?: string }>({
      query: ({ requestKey, ...request }) => ({ ...request, headers: { 'idempotency-key': requestKey } }),
      invalidatesTags: ['news'],
    }),
  }),
});

/** Apart from `api`, which holds back its refetches for as long as any of its calls is under way. */
export const files = createApi({
  reducerPath: 'files',
  baseQuery,
  endpoints: (build) => ({
    download: build.mutation<unknown, ApiRequest>({
      query: (request) => ({ ...request, timeout: 0, responseHandler: saveFile }),
    }),
  }),
});
