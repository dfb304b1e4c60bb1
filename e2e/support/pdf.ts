import { type Page, test } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import { pressControl } from './controls';

/** In points, from the bottom left corner of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PdfPage {
  width: number;
  height: number;
  text: string;
  textBoxes: Box[];
  /** An image that a page break splits counts on both pages. */
  imageCount: number;
}

export interface SharedPdf {
  fileName: string;
  pages: PdfPage[];
  text: string;
}

const PAGE_NUMBER_PATTERN = /^\d+ \/ \d+$/m;

/** Returns the pages without their page numbers, and with each run of whitespace as one space. */
async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, index) => {
      const pdfPage = await pdf.getPage(index + 1);
      const { width, height } = pdfPage.getViewport({ scale: 1 });
      const { items } = await pdfPage.getTextContent();
      return {
        width,
        height,
        text: text.replace(PAGE_NUMBER_PATTERN, '').replace(/\s+/g, ' ').trim(),
        textBoxes: items
          .filter((item) => 'str' in item)
          .filter(({ str }) => str.trim() && !PAGE_NUMBER_PATTERN.test(str))
          .map((item) => ({ ...item, x: item.transform[4], y: item.transform[5] })),
        imageCount: (await extractImages(pdf, index + 1)).length,
      };
    }),
  );
}

/** Presses Share PDF and has Chromium print the app's HTML. The file is kept in test-results/. */
export async function sharePdf(page: Page): Promise<SharedPdf> {
  await pressControl(page, 'Share PDF');
  const preview = page.locator('dialog iframe');
  const fileName = (await preview.getAttribute('title'))!;
  const html = (await preview.getAttribute('srcdoc'))!;
  await pressControl(page, 'Close preview');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({
    path: test.info().outputPath(fileName),
    preferCSSPageSize: true,
  });
  await printPage.close();

  const pages = await readPdfPages(bytes);
  return { fileName, pages, text: pages.map(({ text }) => text).join(' ') };
}
