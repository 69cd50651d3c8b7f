import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharing } from '../src/device/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a record is shared as an A4 PDF under its own name, and a later one replaces it', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'random.pdf');
    await printed.write(html);
    return { uri: printed.uri };
  });

  for (const html of ['in transit', 'delivered']) {
    await sharing.sharePdf({ html, fileName: 'Record-FL-10001.pdf' });
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([uri.split('/').at(-1), mimeType]).toEqual(['Record-FL-10001.pdf', 'application/pdf']);
    expect(await new File(uri).text()).toBe(html);
  }
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});
