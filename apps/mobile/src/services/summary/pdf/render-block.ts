import { splitIntoChunks } from '@psolace/core/collections';
import type { DiaryNote } from '@psolace/core/notes';

import { formatDate } from '@/i18n/format';
import type {
  BlockContent,
  SummaryBlock,
  SummaryTable,
  TableCell,
  TableRow,
} from '@/i18n/summary/summary-document';

import { type Html, html } from './html';
import type { PdfAssets } from './pdf-assets';
import { renderChart } from './render-chart';
import { renderPhotoRows } from './render-photos';

/** WebKit repeats no table header on a new page, so a long table is printed as several. */
const ROWS_PER_TABLE = 18;

export function renderFootnote(text: string | null | undefined): Html | null {
  return text ? html`<p class="footnote">${text}</p>` : null;
}

function renderCell({ text, detail }: TableCell): Html {
  return detail ? html`${text} <span class="detail">${detail}</span>` : html`${text}`;
}

function renderRow({ header, cells }: TableRow): Html {
  return html`<tr>
    <th scope="row">${renderCell(header)}</th>
    ${cells.map((cell) => html`<td>${renderCell(cell)}</td>`)}
  </tr>`;
}

function renderTables({ columns, rows, hasTextCells }: SummaryTable): Html[] {
  const classNames = [hasTextCells ? 'text-cells' : 'figure-cells'];
  if (rows.length > ROWS_PER_TABLE) classNames.push('split');
  return splitIntoChunks(rows.slice(), ROWS_PER_TABLE).map(
    (tableRows) =>
      html`<table class="${classNames.join(' ')}">
        <thead>
          <tr>
            <td></td>
            ${columns.map((column) => html`<th class="label">${column}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${tableRows.map(renderRow)}
        </tbody>
      </table>`,
  );
}

function renderNote({ date, text }: DiaryNote): Html {
  return html`<div class="note">
    <time>${formatDate(date, 'dayMonthYear')}</time>
    <p dir="auto"><span>${text}</span></p>
  </div>`;
}

/** Returns the parts of a block between which a page may break. */
function renderParts(content: BlockContent, assets: PdfAssets): Html[] {
  switch (content.type) {
    case 'text':
      return content.paragraphs.slice().map((paragraph) => html`<p>${paragraph}</p>`);
    case 'table':
      return renderTables(content);
    case 'chart':
      return [renderChart(content.chart)];
    case 'photos':
      return renderPhotoRows(content, assets);
    case 'notes':
      return content.notes.map(renderNote);
  }
}

/** The title shares a box with the first part, because WebKit ignores `break-after: avoid`. */
export function renderBlock(block: SummaryBlock, assets: PdfAssets): Html {
  const parts = renderParts(block, assets).map(
    (part, index, { length }) =>
      html`<div class="part">
        ${index === 0 ? html`<h2>${block.title}</h2>` : null} ${part}
        ${index === length - 1 ? renderFootnote(block.footnote) : null}
      </div>`,
  );
  return html`<section>${parts}</section>`;
}
