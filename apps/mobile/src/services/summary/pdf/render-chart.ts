import { buildChartGeometry, type LineGeometry, type TextPosition } from '@psolace/core/charts';

import type { ChartContent, StyledLine } from '@/components/charts/chart-content';
import { LINE_COLORS } from '@/constants/chart-styles';
import { lightColors } from '@/constants/colors';
import { i18n } from '@/i18n';
import { describeAggregation, formatAxisDate } from '@/i18n/describe-chart-labels';
import { formatNumber } from '@/i18n/format';

import { type Html, html } from './html';

const CHART_SIZE = { width: 690, height: 176, fontSize: 10.5 };

function renderLabel(text: string, { x, y, textAnchor }: TextPosition): Html {
  return html`<text x="${x}" y="${y}" text-anchor="${textAnchor}">${text}</text>`;
}

/** The joint line is dotted, so that the lines differ in greyscale too. */
function renderStroke({ variant }: StyledLine, path: string): Html {
  const dashArray = variant === 'joint' ? '0.5 4' : 'none';
  return html`<path
    class="line"
    d="${path}"
    stroke="${lightColors[LINE_COLORS[variant]]}"
    stroke-dasharray="${dashArray}"
  />`;
}

function renderLine(line: StyledLine & LineGeometry, index: number): Html {
  const color = lightColors[LINE_COLORS[line.variant]];
  return html`<g fill="${color}">
    <path d="${index === 0 ? line.areaPath : ''}" opacity="0.08" />
    <path d="${line.spreadPath}" stroke="${color}" opacity="0.16" />
    ${renderStroke(line, line.linePath)}
    <path d="${line.dotPath}" />
  </g>`;
}

function renderLegendItem(mark: Html, label: string): Html {
  return html`<span><svg viewBox="0 0 16 12">${mark}</svg> ${label}</span>`;
}

function renderLegend({ lines, flareDates }: ChartContent, isAggregated: boolean): Html {
  const flareMark = html`<path d="M8,1L13,6L8,11L3,6Z" fill="${lightColors.flare}" />`;
  const flareLabel = i18n.t(isAggregated ? 'charts:flareDays' : 'charts:flareDay');
  return html`<p class="legend">
    ${lines.map((line) => renderLegendItem(renderStroke(line, 'M1,6H15'), line.label))}
    ${flareDates?.length ? renderLegendItem(flareMark, flareLabel) : null}
  </p>`;
}

export function renderChart(content: ChartContent): Html {
  const geometry = buildChartGeometry(content, CHART_SIZE);
  const aggregationNote = describeAggregation(content);
  return html`${renderLegend(content, aggregationNote !== null)}
    <svg class="chart" viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}">
      <path d="${geometry.gridPath}" stroke="${lightColors.border}" />
      <path d="${geometry.eventPath}" stroke="${lightColors.inputBorder}" stroke-dasharray="3 3" />
      ${geometry.lines.map(renderLine)}
      <path d="${geometry.flarePath}" fill="${lightColors.flare}" />
      <g font-size="${CHART_SIZE.fontSize}" fill="${lightColors.textSecondary}">
        ${geometry.valueLabels.map((label) => renderLabel(formatNumber(label.value), label))}
        ${geometry.dateLabels.map((label) => renderLabel(formatAxisDate(label.date, content.range), label))}
        ${geometry.eventLabels.map((label) => renderLabel(label.text, label))}
      </g>
    </svg>
    <p class="footnote">${aggregationNote}</p>`;
}
