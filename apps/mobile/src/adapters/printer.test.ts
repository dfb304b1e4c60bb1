import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoPrinter } from './printer';

async function getPrintOptions() {
  await expoPrinter.printToFile('<p>Text</p>', { width: 595, height: 842, margin: 40 });
  return jest.mocked(printToFileAsync).mock.lastCall![0]!;
}

describe('expoPrinter', () => {
  it('passes the page size, because the default is Letter', async () => {
    expect(await getPrintOptions()).toMatchObject({ width: 595, height: 842 });
  });

  it("fixes the text zoom, because Android's default is the system font size", async () => {
    expect(await getPrintOptions()).toMatchObject({ textZoom: 100 });
  });

  it('sets margins with the option on iOS and with CSS on Android, never both', async () => {
    const { margins, html } = await getPrintOptions();

    expect({ hasOption: margins?.top === 40, hasCss: html?.includes('margin: 40pt') }).toEqual({
      hasOption: Platform.OS === 'ios',
      hasCss: Platform.OS === 'android',
    });
  });
});
