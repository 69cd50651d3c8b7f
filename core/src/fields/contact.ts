import {
  type CountryCode,
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { z } from 'zod';
import { type Parsed, parsedBy } from './parser';
import { tidy } from './text';

export const phoneRegionField = z
  .string()
  .refine((code): code is CountryCode => isSupportedCountry(code), 'Use a country code such as UY');

let homeRegion: CountryCode = 'UY';

/** Sets the country of numbers typed with no prefix. Like a locale, it is set once for a program. */
export function setHomeRegion(region: string): void {
  if (isSupportedCountry(region)) homeRegion = region;
}

function parsePhone(typed: string): Parsed<string> {
  const compact = tidy(typed).replace(/[\s().\p{Pd}]/gu, '');
  const phone = parsePhoneNumberFromString(compact.replace(/^00/, '+'), {
    defaultCountry: homeRegion,
    extract: false,
  });
  if (phone?.isValid()) return { value: phone.number };
  const example = getExampleNumber(homeRegion, mobileExamples)?.formatInternational();
  return { problem: `Enter a phone number like ${example}` };
}

export const phoneField = z.string('Enter a phone number').transform(parsedBy(parsePhone));

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

const EMAIL_HINT = 'Enter an e-mail address like name@example.com';

export const emailField = z
  .string(EMAIL_HINT)
  .transform((typed) => tidy(typed).toLowerCase())
  .pipe(z.email(EMAIL_HINT).max(254, EMAIL_HINT));
