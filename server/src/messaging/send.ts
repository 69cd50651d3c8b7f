import type { Surroundings } from '../services';

/** Writes to an account's sign-in address, by e-mail or by SMS as that address requires. */
export async function sendMessage(
  { mailer, sms }: Surroundings,
  to: string,
  { subject, text }: { subject: string; text: string },
): Promise<void> {
  if (to.includes('@')) await mailer.send({ to, subject, text });
  else await sms?.send({ to, text });
}
