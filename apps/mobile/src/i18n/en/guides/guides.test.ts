import { guides } from '.';
import type { Guide } from './guide';

/** An unhurried reading speed for health information. */
const WORDS_PER_MINUTE = 160;

function countWords({ title, summary, sections, appointmentQuestion }: Guide): number {
  const sectionTexts = sections.flatMap(({ heading, body, listItems = [] }) => [
    heading,
    body,
    ...listItems,
  ]);
  return [title, summary, ...sectionTexts, appointmentQuestion].join(' ').split(' ').length;
}

const allGuides = Object.values(guides).flatMap((programGuides) => Object.values(programGuides));

it.each(allGuides)('takes two minutes to read: $title', (guide) => {
  expect(Math.round(countWords(guide) / WORDS_PER_MINUTE)).toBe(2);
});
