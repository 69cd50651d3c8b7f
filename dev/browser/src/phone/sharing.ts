import type { Sharing } from '@frostlane/app/src/services/sharing';
import { showSystemNote } from './system-note';

/** The browser's print dialog, which can save a PDF, stands in for the share sheet. */
export const browserSharing: Sharing = {
  async sharePdf({ html, fileName }) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: fileName });
    frame.className = 'invisible fixed';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    showSystemNote(`The phone shares ${fileName}`);
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  },
  copy: (text) =>
    navigator.clipboard.writeText(text).then(
      () => true,
      () => false,
    ),
};
