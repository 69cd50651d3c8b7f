import { phoneRegionField } from '@frostlane/core';
import { z } from 'zod';
import { BUNDLED_REGION } from './paths';
import { StartupError } from './startup';

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}`, abort: true });

const encryptedAddress = address(/^https?$/, 'https://app.example.com').refine((text) => {
  const url = new URL(text);
  return url.protocol === 'https:' || isLoopback(url.hostname);
}, 'must use https, unless it is a loopback address');

const count = (usual: number) => z.coerce.number(`must be a count like ${usual}`).int().min(1).default(usual);

/** A range of /0 would let any client name its own address. */
const isNetwork = (text: string): boolean =>
  !text.endsWith('/0') && z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/frostlane'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('must be set').includes('@', 'must be a sender like Frostlane <hello@example.com>'),
  PUBLIC_URL: encryptedAddress,
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  GEO_FILE: z.string().default(BUNDLED_REGION),
  CURRENCY: z.enum(Intl.supportedValuesOf('currency'), 'must be a currency code like USD').default('USD'),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a zone like Europe/Helsinki')
    .default('America/Montevideo'),
  PHONE_REGION: phoneRegionField.default('UY'),
  SMS_URL: encryptedAddress
    .refine((text) => !new URL(text).username, 'must hold no login: use SMS_TOKEN')
    .optional(),
  SMS_TOKEN: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine((list) => list.every(isNetwork), 'must be addresses or ranges like 127.0.0.1, 10.0.0.0/8')
    .optional(),
  CODES_PER_CLIENT_HOUR: count(300),
  REQUESTS_PER_USER_MINUTE: count(6000),
  METRICS_TOKEN: z
    .string()
    .regex(/^[!-~]{20,}$/, 'must be 20 characters or more, with no spaces')
    .optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** Reads settings from the environment, and names every one that is missing or wrong. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new StartupError(['Frostlane cannot start. Fix these settings:', ...faults].join('\n'));
}
