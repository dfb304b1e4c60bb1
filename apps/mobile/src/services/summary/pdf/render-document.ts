import type { PageLayout } from '@psolace/core/summary';

import { BRAND_MARK_SVG } from '@/constants/brand';
import { i18n } from '@/i18n';
import type { KeyFigure, SummaryDocument } from '@/i18n/summary/summary-document';

import { needsSmallType } from './first-page-fit';
import { type Html, html } from './html';
import type { PdfAssets } from './pdf-assets';
import { renderBlock, renderFootnote } from './render-block';
import { renderStyles } from './render-styles';

function renderHeader({ title, patientName, facts }: SummaryDocument): Html {
  return html`<header>
    <div>
      <p class="label">${title}</p>
      <h1>${patientName}</h1>
      <p class="secondary">${facts.join(' · ')}</p>
    </div>
    ${{ markup: BRAND_MARK_SVG }}
  </header>`;
}

function renderTopics(topics: string[]): Html | null {
  if (topics.length === 0) return null;
  return html`<div class="topics">
    <p class="label">${i18n.t('summaryDocument:topics')}</p>
    <ol>
      ${topics.map((topic) => html`<li>${topic}</li>`)}
    </ol>
  </div>`;
}

function renderFigure({ value, label, detail }: KeyFigure): Html {
  return html`<div class="figure">
    <p class="figure-value">${value}</p>
    <p class="secondary">${label}</p>
    <p>${detail}</p>
  </div>`;
}

/** Returns a self-contained HTML page without scripts. The printer adds the page margins. */
export function renderDocument(
  content: SummaryDocument,
  layout: PageLayout,
  assets: PdfAssets,
): string {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"
        />
        <title>${content.title}: ${content.patientName}</title>
        ${renderStyles(layout, assets.fonts)}
      </head>
      <body>
        <div class="first-page ${needsSmallType(content) ? 'small-type' : null}">
          ${renderHeader(content)} ${renderTopics(content.topics)}
          <div class="figures">${content.figures.map(renderFigure)}</div>
          ${renderFootnote(content.figureFootnote)}
          ${content.firstPageBlocks.map((block) => renderBlock(block, assets))}
          <footer>${renderFootnote(content.definitions)}</footer>
        </div>
        ${content.detailBlocks.map((block) => renderBlock(block, assets))}
      </body>
    </html>`.markup;
}
