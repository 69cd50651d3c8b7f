import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../services/sharing';

/** In points. Android takes the margins from the page's own CSS, and iOS from here. */
const A4 = { width: 595, height: 842, margins: { top: 34, right: 40, bottom: 40, left: 40 } };

export const sharing: Sharing = {
  async sharePdf({ html, fileName }) {
    const printed = await printToFileAsync({ html, ...A4 });
    // expo-print gives the file a random name, which is what the recipient would see.
    const named = new File(Paths.cache, fileName);
    await new File(printed.uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
  copy: (text) => setStringAsync(text),
};
