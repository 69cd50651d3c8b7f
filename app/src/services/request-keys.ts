import { randomUUID } from 'expo-crypto';
import { type Http, isUnanswered } from './http';

/** Gives every POST a key, and a retry of one that got no answer the same key, so that it happens once. */
export function withRequestKeys(http: Http): Http {
  const unanswered = new Map<string, { body: string; key: string }>();

  return async (request) => {
    if (request.method !== 'POST' || request.requestKey) return http(request);
    const body = JSON.stringify(request.body);
    const earlier = unanswered.get(request.url);
    const key = earlier && earlier.body === body ? earlier.key : randomUUID();
    unanswered.set(request.url, { body, key });

    const outcome = await http({ ...request, requestKey: key });
    if (!outcome.error || !isUnanswered(outcome.error)) unanswered.delete(request.url);
    return outcome;
  };
}
