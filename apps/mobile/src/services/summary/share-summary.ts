import { type DoctorSummary, getPageLayout } from '@psolace/core/summary';
import { getLocales } from 'expo-localization';

import type { Adapters } from '@/adapters';
import { i18n } from '@/i18n';
import { describeSummary } from '@/i18n/summary/describe-summary';
import { getTemporaryFileUri } from '@/services/storage-locations';

import { loadPdfAssets } from './pdf/pdf-assets';
import { renderDocument } from './pdf/render-document';

/** Prints `summary` to a PDF file and shows the share sheet. */
export async function shareSummary(
  adapters: Adapters,
  userId: string,
  summary: DoctorSummary,
): Promise<void> {
  const { fileSystem, printer, sharing } = adapters;
  const layout = getPageLayout(getLocales()[0].regionCode);
  const photos = summary.photoGroups.flatMap((group) => group.photos);
  const assets = await loadPdfAssets({ ...adapters, userId }, photos);
  const html = renderDocument(describeSummary(summary), layout, assets);

  const { startDate, endDate } = summary.range;
  const uri = getTemporaryFileUri(fileSystem, `Psolace-summary-${startDate}-to-${endDate}.pdf`);
  await fileSystem.moveFile(await printer.printToFile(html, layout), uri);
  await sharing.shareFile(uri, {
    mimeType: 'application/pdf',
    dialogTitle: i18n.t('summary:title'),
  });
}
