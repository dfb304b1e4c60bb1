import type { Printer } from '@/adapters/printer';
import type { Sharing } from '@/adapters/sharing';

import { readBlob } from './file-system';

/** A web page cannot write a PDF file, so the file holds the HTML until it is shared. */
export const browserPrinter: Printer = {
  async printToFile(html, { width, height, margin }) {
    const style = `<style>
      @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
      @media screen { body { margin: ${margin}pt; zoom: ${Math.min(1, (0.65 * innerWidth) / width)}; } }
    </style>`;
    return URL.createObjectURL(new Blob([html, style]));
  },
};

function showPrintPreview(fileName: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { title: fileName, srcdoc: html });
  frame.style.cssText = 'display: block; width: min(90vw, 840px); height: 75vh; border: 0';
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'max-width: none; padding: 4px';
  const buttons = [
    { textContent: 'Print or save as PDF', onclick: () => frame.contentWindow?.print() },
    { textContent: 'Close preview', onclick: () => dialog.close() },
  ].map((properties) => Object.assign(document.createElement('button'), properties));

  dialog.append(frame, ...buttons);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

/** Shares a file from `browserPrinter` as a preview that leads to the browser's print dialog. */
export function addPrintPreview(sharing: Sharing): Sharing {
  return {
    async shareFile(uri, options) {
      if (options.mimeType !== 'application/pdf') return sharing.shareFile(uri, options);
      await showPrintPreview(
        uri.slice(uri.lastIndexOf('/') + 1),
        await (await readBlob(uri)).text(),
      );
    },
  };
}
