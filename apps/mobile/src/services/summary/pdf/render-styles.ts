import type { PageLayout } from '@psolace/core/summary';

import { lightColors } from '@/constants/colors';

import type { Html } from './html';
import type { PdfAssets } from './pdf-assets';

const { border, primaryContainer, text, textSecondary } = lightColors;

// Ligatures are off so that a search of the PDF finds "flare" and "stiffness".
const TEXT_RULES = `
  * { box-sizing: border-box; margin: 0; }
  body { color: ${text}; font: 11.5px/1.4 'Work Sans', system-ui, sans-serif; }
  body { font-variant-ligatures: none; overflow-wrap: anywhere; }
  body { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  h1, h2, time, .label, .figure-value { font-weight: 600; }
  h1, .figure-value { font-size: 24px; line-height: 1.2; }
  h2 { margin-bottom: 3px; font-size: 14px; }
  .label { color: ${textSecondary}; font-size: 10px; text-transform: uppercase; }
  .secondary, .detail, .footnote, .legend { color: ${textSecondary}; }
  .footnote { padding-top: 3px; font-size: 9.5px; }
`;

const FIRST_PAGE_RULES = `
  .first-page { position: relative; padding-bottom: 36px; line-height: 1.28; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 16px; }
  header svg { flex: none; width: 42px; height: 42px; }
  .topics { margin-top: 10px; padding: 9px 14px; border-radius: 12px; background: ${primaryContainer}; }
  .topics ol { padding-left: 18px; }
  .figures { display: flex; gap: 8px; margin-top: 10px; }
  .figure { flex: auto; padding: 7px 12px; border: 1px solid ${border}; border-radius: 12px; }
  .figure { font-size: 10.5px; }
  .legend { margin-top: -20px; font-size: 10.5px; text-align: right; }
  .legend svg { width: 14px; margin-left: 10px; vertical-align: middle; }
  .chart { display: block; width: 100%; margin-top: 4px; }
  .line { fill: none; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
  footer { position: absolute; bottom: 0; width: 100%; border-top: 1px solid ${border}; }
  footer { break-inside: avoid; }
`;

const BLOCK_RULES = `
  .part { break-inside: avoid; }
  section { margin-top: 20px; }
  table { width: 100%; border-collapse: collapse; }
  h2 + table { margin-top: -19px; }
  th, td { padding: 3px 0 3px 12px; border-bottom: 1px solid ${border}; }
  .first-page th, .first-page td { padding-top: 2px; padding-bottom: 2px; }
  th, td { text-align: right; vertical-align: top; }
  td, thead th { overflow-wrap: break-word; }
  tbody th { padding-left: 0; font-weight: 400; text-align: left; }
  .figure-cells, .split { table-layout: fixed; }
  .figure-cells thead td, .split thead td { width: 34%; }
  .figure-cells .detail::before { content: '· '; }
  .text-cells .label { white-space: nowrap; }
  .text-cells tbody th { min-width: 140px; }
  .text-cells .detail { display: block; font-size: 10px; }
  .photo-row { display: grid; grid-template-columns: 64px repeat(3, 1fr); gap: 10px; padding: 4px 0; }
  img { display: block; max-width: 100%; max-height: 230px; margin-bottom: 3px; border-radius: 6px; }
  figcaption { font-size: 10.5px; }
  .note { display: flex; padding: 5px 0; border-top: 1px solid ${border}; }
  .note time { flex: 0 0 96px; }
  .note span { white-space: pre-line; }
`;

const SMALL_TYPE_RULES = `
  .small-type { font-size: 10px; line-height: 1.2; }
  .small-type h1, .small-type .figure-value { font-size: 17px; }
  .small-type .topics, .small-type .figure { padding-top: 5px; padding-bottom: 5px; }
  .small-type th, .small-type td { padding-top: 1px; padding-bottom: 1px; }
  .small-type h2 { font-size: 12.5px; }
  .small-type h2 + table { margin-top: -17px; }
  .small-type .text-cells .detail { font-size: 9.5px; }
  .first-page.small-type section { margin-top: 7px; }
`;

/** Keeps the first page's box inside one page when a printer rounds the page height down. */
const PAGE_HEIGHT_TOLERANCE = 4;

/** In points. A4 reaches it and Letter does not. */
const TALL_PAGE_MIN_HEIGHT = 840;

/** The body has a fixed width because WebKit scales the content to fit the page. */
function createPageRules({ width, height, margin }: PageLayout): string {
  return `
    body { width: ${width - 2 * margin}pt; }
    .first-page { min-height: ${height - 2 * margin - PAGE_HEIGHT_TOLERANCE}pt; }
    .first-page section { margin-top: ${height >= TALL_PAGE_MIN_HEIGHT ? 22 : 10}px; }
    @page { @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: ${textSecondary};
      font: 9.5px 'Work Sans', sans-serif;
    } }
  `;
}

export function renderStyles(layout: PageLayout, fonts: PdfAssets['fonts']): Html {
  const fontRules = fonts.map(
    ({ weight, uri }) =>
      `@font-face { font-family: 'Work Sans'; font-weight: ${weight}; font-display: swap; src: url(${uri}); }`,
  );
  const rules = [
    ...fontRules,
    TEXT_RULES,
    FIRST_PAGE_RULES,
    BLOCK_RULES,
    SMALL_TYPE_RULES,
    createPageRules(layout),
  ];
  return { markup: `<style>${rules.join('')}</style>` };
}
