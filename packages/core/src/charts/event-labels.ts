import type { ChartEvent } from './chart-data';
import { CHARACTER_WIDTH_EM, type ChartLayout, scaleDate, type TextPosition } from './chart-layout';

const ROW_INDEXES = [0, 1, 2];

export interface TextLabel extends TextPosition {
  text: string;
}

interface LabelBox {
  rowIndex: number;
  left: number;
  right: number;
}

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, Math.max(0, maxLength - 1))
    .join('')
    .trimEnd()}…`;
}

/**
 * Puts each label beside its rule, in the first row where it overlaps no other. The newest events
 * go first; an event that finds no free row keeps its rule and has no label.
 */
export function listEventLabels(events: readonly ChartEvent[], layout: ChartLayout): TextLabel[] {
  const { plot, fontSize } = layout;
  const characterWidth = fontSize * CHARACTER_WIDTH_EM;
  const gap = fontSize * 0.4;
  const boxes: LabelBox[] = [];
  const labels: TextLabel[] = [];

  for (const event of [...events].sort((first, second) => second.date.localeCompare(first.date))) {
    const ruleX = scaleDate(layout, event.date);
    const leftSpace = ruleX - gap - plot.left;
    const rightSpace = plot.right - ruleX - gap;
    const isOnRight = rightSpace >= Math.min(leftSpace, event.label.length * characterWidth);
    const space = isOnRight ? rightSpace : leftSpace;
    const text = truncateText(event.label, Math.floor(space / characterWidth));

    const width = text.length * characterWidth + gap;
    const left = isOnRight ? ruleX : ruleX - width;
    const right = left + width;
    const rowIndex = ROW_INDEXES.find((index) =>
      boxes.every((box) => box.rowIndex !== index || box.right <= left || box.left >= right),
    );
    if (rowIndex === undefined) continue;

    boxes.push({ rowIndex, left, right });
    labels.push({
      text,
      x: isOnRight ? ruleX + gap : ruleX - gap,
      y: plot.top + fontSize * 1.2 * (rowIndex + 1),
      textAnchor: isOnRight ? 'start' : 'end',
    });
  }
  return labels;
}
