import type { PageLayout } from '@psolace/core/summary';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

export interface Printer {
  /** Returns the URI of a new PDF file in the cache. Images in `html` must be data URIs. */
  printToFile: (html: string, layout: PageLayout) => Promise<string>;
}

export const expoPrinter: Printer = {
  async printToFile(html, { width, height, margin }) {
    // The margins option exists only on iOS. Android takes its margins from CSS.
    const content =
      Platform.OS === 'ios'
        ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
        : { html: `${html}<style>@page { margin: ${margin}pt; }</style>` };
    // Without textZoom, Android scales the PDF's text by the system font size.
    const { uri } = await printToFileAsync({ ...content, width, height, textZoom: 100 });
    return uri;
  },
};
