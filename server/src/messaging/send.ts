import type { Surroundings } from '../services';

/** Writes to an account's sign-in address, by e-mail or by SMS as that address requires. */
export async function sendMessage(
  { mailer, sms }: Surroundings,
  to: string,
  { subject, text }: { subject: string; text: string },
): Promise<void> {
  const sending = to.includes('@') ? mailer.send({ to, subject, text }) : sms?.send({ to, text });
  // A refusal often quotes the address, which must stay out of the logs and the job queue.
  await sending?.catch(({ message }: Error) => {
    throw new Error(message.replaceAll(to, 'the recipient'));
  });
}
