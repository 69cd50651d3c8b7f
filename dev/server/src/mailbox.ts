import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Sms } from '@frostlane/server';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Letter {
  channel: 'email' | 'sms';
  to: string;
  subject: string;
  text: string;
  at: string;
}

/** Catches the server's e-mail, over real SMTP, and its texts. */
export interface Mailbox {
  smtpUrl: string;
  sms: Sms;
  /** Oldest first. */
  letters: Letter[];
  onLetter?(letter: Letter): void;
  /** While true, e-mail and texts are refused. */
  down: boolean;
  /** The newest sign-in code sent to an address. */
  codeFor(address: string): string;
  close(): Promise<void>;
}

export async function openMailbox(): Promise<Mailbox> {
  function receive(letter: Omit<Letter, 'at'>): void {
    if (mailbox.down) throw new Error('The mailbox is down');
    const stamped = { ...letter, at: new Date().toISOString() };
    mailbox.letters.push(stamped);
    mailbox.onLetter?.(stamped);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo)
            receive({ channel: 'email', to: address, subject, text });
        })
        .then(() => done(), done);
    },
  });
  // A sender that dies in mid-letter is no fault of the mailbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    sms: { send: async ({ to, text }) => receive({ channel: 'sms', to, subject: '', text }) },
    letters: [],
    down: false,
    codeFor(address) {
      const letter = mailbox.letters.findLast(({ to, text }) => to === address && /^\d{6} /.test(text));
      if (!letter) throw new Error(`No code was sent to ${address}`);
      return letter.text.slice(0, 6);
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
