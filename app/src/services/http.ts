import { type ApiRequest, type Problem, problemSchema, SECOND, SERVER_TIME_HEADER } from '@frostlane/core';
import axios, { type AxiosResponse } from 'axios';
import { t } from '../i18n';

export interface HttpRequest extends ApiRequest {
  requestKey?: string;
  timeoutMs?: number;
}

export interface Failure extends Problem {
  /** Missing when no answer came. */
  status?: number;
}

export type Outcome<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: Failure };

export type Http = (request: HttpRequest) => Promise<Outcome>;

/** The server may or may not have done it, and the same request is worth sending again. */
export const isUnanswered = ({ status }: Failure): boolean => status === undefined || status >= 500;

function outcomeOf({ status, data }: AxiosResponse): Outcome {
  if (status < 300 && typeof data === 'object') return { data };
  const problem = problemSchema.safeParse(data).data;
  // Anything else came from a proxy or a Wi-Fi sign-in page, and not from Frostlane.
  return { error: problem ? { ...problem, status } : { code: 'offline', message: t('common.unreachable') } };
}

export function createHttp(
  apiUrl: string,
  token: string | null,
  onServerTime?: (time: string) => void,
): Http {
  const client = axios.create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ method, url, body, requestKey, timeoutMs = 15 * SECOND }) => {
    try {
      const headers = { 'Idempotency-Key': requestKey };
      const data = method === 'GET' ? undefined : (body ?? {});
      const response = await client.request({ method, url, data, headers, timeout: timeoutMs });
      const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
      if (typeof serverTime === 'string') onServerTime?.(serverTime);
      return outcomeOf(response);
    } catch (error) {
      const timedOut = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
      if (timedOut) return { error: { code: 'timeout', message: t('common.timedOut') } };
      return { error: { code: 'offline', message: t('common.unreachable') } };
    }
  };
}
