const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

/** The release's server. Tokens and positions must never cross a network unencrypted. */
export function secureApiUrl(setting: string | undefined): string {
  const address = setting?.trim().replace(/\/+$/, '') ?? '';
  if (/^https:\/\/[^\s/]\S*$/i.test(address) || LOOPBACK.test(address)) return address;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// address, and is ${address || 'not set'}.`,
  );
}
