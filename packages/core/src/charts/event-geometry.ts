import { countDaysBetween, isDateInRange } from '../dates';
import type { ChartEvent } from './chart-data';
import { CHARACTER_WIDTH_EM, type ChartLayout, scaleDate, type TextPosition } from './chart-layout';
import { createVerticalRulePath } from './shapes';

/** A label begins in one of these rows. Its second line can add a further row. */
const MAX_ROW_COUNT = 3;

export interface TextLabel extends TextPosition {
  text: string;
}

interface EventGeometry {
  path: string;
  labels: TextLabel[];
  /** The height of the rows in use. */
  height: number;
}

interface LabelBox extends Omit<TextPosition, 'y'> {
  lines: string[];
  left: number;
  right: number;
}

interface Rule {
  x: number;
  top: number;
}

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, Math.max(0, maxLength - 1))
    .join('')
    .trimEnd()}…`;
}

/** Returns one or two lines of at most `maxLength` characters. */
function wrapText(text: string, maxLength: number): string[] {
  const breakIndex = text.length > maxLength ? text.lastIndexOf(' ', maxLength) : -1;
  const lines = breakIndex > 0 ? [text.slice(0, breakIndex), text.slice(breakIndex + 1)] : [text];
  return lines.map((line) => truncateText(line, maxLength));
}

/** Puts `label` on the right of its rule, or on the left where more of it fits there. */
function fitLabel(label: string, ruleX: number, { plot, fontSize }: ChartLayout): LabelBox {
  const characterWidth = fontSize * CHARACTER_WIDTH_EM;
  const gap = fontSize * 0.4;
  const leftSpace = ruleX - gap - plot.left;
  const rightSpace = plot.right - ruleX - gap;
  const isOnRight = rightSpace >= Math.min(leftSpace, label.length * characterWidth);
  const lines = wrapText(label, Math.floor((isOnRight ? rightSpace : leftSpace) / characterWidth));
  const width = Math.max(...lines.map((line) => line.length)) * characterWidth + gap;
  return isOnRight
    ? { lines, x: ruleX + gap, textAnchor: 'start', left: ruleX, right: ruleX + width }
    : { lines, x: ruleX - gap, textAnchor: 'end', left: ruleX - width, right: ruleX };
}

/** Returns the first row from which each line of `box` is free, or -1. */
function findFreeRowIndex(rows: LabelBox[][], box: LabelBox): number {
  const isFree = (boxes: LabelBox[]): boolean =>
    boxes.every(({ left, right }) => right <= box.left || left >= box.right);
  return rows.findIndex(
    (_, index) =>
      index < MAX_ROW_COUNT && rows.slice(index, index + box.lines.length).every(isFree),
  );
}

/** Draws `rule` down to `bottom`, with a gap at each label that it would cross. */
function buildRulePath(rule: Rule, rows: LabelBox[][], rowHeight: number, bottom: number): string {
  let path = '';
  let segmentTop = rule.top;
  for (const [index, boxes] of rows.entries()) {
    const rowTop = index * rowHeight;
    if (rowTop < segmentTop || !boxes.some(({ left, right }) => left < rule.x && rule.x < right))
      continue;
    path += createVerticalRulePath(rule.x, segmentTop, rowTop);
    segmentTop = (index + 1) * rowHeight;
  }
  return path + createVerticalRulePath(rule.x, segmentTop, bottom);
}

/**
 * Lays the labels out in rows at the top of the chart, where they cover no data. The newest events
 * go first; an event that finds no free row keeps its rule and has no label.
 */
export function buildEventGeometry(
  events: readonly ChartEvent[],
  layout: ChartLayout,
): EventGeometry {
  const { range, plot, fontSize } = layout;
  const rowHeight = fontSize * 1.25;
  const rows = Array.from({ length: MAX_ROW_COUNT + 1 }, (): LabelBox[] => []);
  const geometry: EventGeometry = { path: '', labels: [], height: 0 };
  const rules: Rule[] = [];
  const newestFirst = events
    .filter((event) => isDateInRange(event.date, range))
    .sort((first, second) => countDaysBetween(first.date, second.date));

  for (const event of newestFirst) {
    const ruleX = scaleDate(layout, event.date);
    const box = fitLabel(event.label, ruleX, layout);
    const firstRowIndex = findFreeRowIndex(rows, box);
    rules.push({ x: ruleX, top: rowHeight * (firstRowIndex < 0 ? MAX_ROW_COUNT : firstRowIndex) });
    if (firstRowIndex < 0) continue;

    for (const [lineIndex, text] of box.lines.entries()) {
      const rowTop = rowHeight * (firstRowIndex + lineIndex);
      rows[firstRowIndex + lineIndex]?.push(box);
      geometry.labels.push({ text, x: box.x, y: rowTop + fontSize, textAnchor: box.textAnchor });
      geometry.height = Math.max(geometry.height, rowTop + rowHeight);
    }
  }
  geometry.path = rules.map((rule) => buildRulePath(rule, rows, rowHeight, plot.bottom)).join('');
  return geometry;
}
