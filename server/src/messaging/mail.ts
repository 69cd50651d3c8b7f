import { SECOND } from '@frostlane/core';
import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../settings';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

// The app waits 15 s for an answer, and should hear ours first.
const TIMEOUT_MS = 10 * SECOND;

/** A mail server's reply may quote any part of the letter, so only its number is passed on. */
function withoutReply(error: Error & { responseCode?: number; command?: string }): never {
  const { responseCode, command } = error;
  throw responseCode ? new Error(`The mail server answered ${responseCode} to ${command}`) : error;
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(SMTP_URL);
  if (!isLoopback(url.hostname)) url.searchParams.set('requireTLS', 'true');
  for (const wait of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(wait, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return { send: async (mail) => void (await transport.sendMail(mail).catch(withoutReply)) };
}
