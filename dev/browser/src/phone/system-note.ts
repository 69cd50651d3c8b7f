import { SECOND } from '@frostlane/core';

/** Shows what a real phone would have done outside the app, such as opening the dialler. */
export function showSystemNote(text: string): HTMLElement {
  const note = document.createElement('output');
  note.className =
    'pointer-events-none fixed inset-x-4 top-28 z-[10000] break-words rounded-card bg-slate p-3 font-regular text-label text-white';
  note.textContent = text;
  document.body.append(note);
  setTimeout(() => note.remove(), 5 * SECOND);
  return note;
}
