import { SECOND } from '@frostlane/core';

export interface Sms {
  send(message: { to: string; text: string }): Promise<void>;
}

/** Posts `{to, text}` as JSON. Any 2xx answer means sent. */
export function smsGateway(url: string, token?: string, timeoutMs: number = 10 * SECOND): Sms {
  return {
    async send(message) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(message),
        // A redirect could lead off TLS.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
