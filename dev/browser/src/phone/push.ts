import type { PushChannel, PushMessage } from '@frostlane/app/src/services/push';
import { phoneStorage } from './storage';
import { showSystemNote } from './system-note';

const PERMISSION = 'system/notifications';

/** The browser's own dialog stands in for the system's question, and a note for each notification. */
export function browserPush(phone: string): PushChannel {
  const system = phoneStorage(phone);
  const shown: HTMLElement[] = [];
  let open: ((message: PushMessage) => void) | undefined;

  const ask = (): string => (confirm('Allow Frostlane to send you notifications?') ? 'granted' : 'denied');

  return {
    async register() {
      const permission = (await system.getItem(PERMISSION)) ?? ask();
      await system.setItem(PERMISSION, permission);
      if (permission !== 'granted') throw new Error('Notifications are not allowed');
      return `browser-${encodeURIComponent(phone)}`;
    },
    onMessage(handler) {
      open = handler;
      return () => shown.splice(0).forEach((note) => note.remove());
    },
    async show(title, body) {
      const note = showSystemNote(`The phone notifies: ${title}. ${body}`);
      // It takes taps, so it keeps clear of the screen's main action.
      Object.assign(note.style, { pointerEvents: 'auto', bottom: '180px' });
      for (const earlier of shown) earlier.hidden = true;
      note.addEventListener('click', () => {
        note.remove();
        open?.({ title, body });
      });
      shown.push(note);
    },
  };
}
