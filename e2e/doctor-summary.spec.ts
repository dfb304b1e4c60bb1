import type { Page } from '@playwright/test';
import { buildDiaryTables } from '@psolace/core/testing/backup';
import { buildDailyEntries, buildSymptomRatings } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';

import { signIn } from './support/accounts';
import {
  enterText,
  getControl,
  getVisibleText,
  pickDateOrTime,
  pressControl,
} from './support/controls';
import { buildLongDiary, buildLongTextDiary, LONG_NOTES } from './support/long-diary';
import { type Box, type PdfPage, sharePdf } from './support/pdf';
import { restoreDiary } from './support/restore-diary';
import { expect, test } from './support/test';

/** The page margin of 36 points, less the rounding of glyph boxes. */
const MIN_MARGIN = 33;

async function openSummary(
  page: Page,
  login: Parameters<typeof signIn>[1] = 'eightWeeks',
): Promise<void> {
  await signIn(page, login);
  await pressControl(page, 'Summary');
}

function listBoxesInMargin({ width, height, textBoxes }: PdfPage): Box[] {
  return textBoxes.filter(
    (box) =>
      Math.min(box.x, box.y, width - box.x - box.width, height - box.y - box.height) < MIN_MARGIN,
  );
}

function countImages(pages: PdfPage[]): number {
  return pages.reduce((sum, { imageCount }) => sum + imageCount, 0);
}

test('acceptance 10: the PDF of 14 entries contains averages, flare days and notes', async ({
  page,
}) => {
  const dailyEntries = buildDailyEntries('2026-03-01', 14, (dayIndex) => ({
    ...buildSymptomRatings(dayIndex < 7 ? 7 : 2),
    note: dayIndex === 3 ? 'Slept badly because of the itch' : null,
  }));
  await restoreDiary(page, buildDiaryTables({ dailyEntries }));
  await pressControl(page, 'Summary');
  await pressControl(page, /^Dates or program/);
  await pickDateOrTime(page, 'From', '2026-03-01');
  await pickDateOrTime(page, 'To', '2026-03-14');
  await pressControl(page, 'Use these dates');

  const { fileName, text } = await sharePdf(page);

  expect(fileName).toBe('Psolace-summary-2026-03-01-to-2026-03-14.pdf');
  expect(text).toContain('1 Mar 2026 – 14 Mar 2026 · 14 of 14 days logged');
  expect(text).toContain('AVERAGE PEAK Redness 4.5 7 · 1 Mar');
  expect(text).toContain('7 Flare days, in 1 episode');
  expect(text).toContain('4 Mar 2026 Slept badly because of the itch');
});

test('a note with markup, Nordic letters and an emoji prints literally', async ({ page }) => {
  const text = '<b>Blåbær</b> & æøå &amp; 🌞';
  await restoreDiary(page, buildDiaryTables({ notes: [buildNote({ date: '2026-03-01', text })] }));
  await pressControl(page, 'Summary');
  await pressControl(page, 'Show the whole diary');

  expect((await sharePdf(page)).text).toContain(text);
});

test('an empty period disables sharing', async ({ page }) => {
  await openSummary(page, 'empty');

  await expect(getVisibleText(page, 'No entries in this period')).toBeVisible();
  await expect(getControl(page, 'Share PDF')).toBeDisabled();
});

test('a program run sets the range', async ({ page }) => {
  await openSummary(page);

  await pressControl(page, /^Dates or program/);
  await pressControl(page, /^My psoriasis,/);

  await expect(getVisibleText(page, /^\d+ of 18 days logged$/)).toBeVisible();
});

test('page 1 stands alone, on A4 in the United Kingdom', async ({ page }) => {
  await openSummary(page);
  await pressControl(page, /^Things to discuss/);
  await enterText(page, 'Most important', 'The night-time itch still wakes me.');
  await enterText(page, 'Full name', 'Sam Sørensen');
  await pickDateOrTime(page, 'Date of birth', '1984-05-17');
  await pressControl(page, 'Save');
  await expect(getControl(page, 'Things to discuss, 1 of 3 added')).toBeVisible();

  const firstPage = (await sharePdf(page)).pages[0]!;

  expect(firstPage.height / firstPage.width).toBeCloseTo(842 / 595);
  expect(firstPage.text).toMatch(
    /Sam Sørensen Born 17 May 1984.*still wakes me.*Flare days.*DLQI.*effect.*Finlay and Khan.*Course.*Redness.*Evening cream A thin layer.*Affected area.*High-impact sites.*diary adherence/,
  );
});

test('a section that is left out is absent from the file', async ({ page }) => {
  const sectionPatterns = {
    Lifestyle: /alcohol|exercise|smok/i,
    Wellbeing: /mood|stress|sleep/i,
    Notes: /washing powder/,
  };
  const listSections = (text: string) =>
    Object.entries(sectionPatterns).flatMap(([name, pattern]) => (pattern.test(text) ? name : []));
  await openSummary(page);
  expect(listSections((await sharePdf(page)).text)).toEqual(['Lifestyle', 'Wellbeing', 'Notes']);

  await pressControl(page, /^Sections/);
  for (const name of Object.keys(sectionPatterns)) await pressControl(page, name, 'switch');
  await pressControl(page, 'Done');

  expect(listSections((await sharePdf(page)).text)).toEqual([]);
});

test('DLQI answers enter the file only when switched on', async ({ page }) => {
  await openSummary(page);
  expect((await sharePdf(page)).text).not.toMatch(/Sexual difficulties|Personal relationships/);

  await pressControl(page, /^Sections/);
  await pressControl(page, 'DLQI answers', 'switch');
  await pressControl(page, 'Done');

  expect((await sharePdf(page)).text).toMatch(/Sexual difficulties.*Personal relationships/);
});

test('only a chosen photo enters the file', async ({ page }) => {
  await openSummary(page);

  await pressControl(page, 'Photos, None chosen');
  await getControl(page, /^Left elbow/, 'checkbox')
    .first()
    .click();
  await pressControl(page, 'Done');

  const { pages } = await sharePdf(page);
  expect(countImages(pages)).toBe(1);
});

test('Present has no control that opens the rest of the diary', async ({ page }) => {
  await openSummary(page, 'oneWeek');

  await pressControl(page, 'Present');

  await expect(getControl(page, 'Close')).toBeVisible();
  await expect(getControl(page, 'Course', 'heading')).toBeVisible();
  await expect(page.getByRole('button').or(page.getByRole('tab'))).toHaveCount(1);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('page 1 holds texts near their length limits', async ({ page }) => {
    await restoreDiary(page, buildLongTextDiary());
    await pressControl(page, 'Summary');
    await pressControl(page, '6 months', 'radio');

    const { pages } = await sharePdf(page);

    expect(pages[0]?.text).toMatch(/diary adherence.*not clinical scores/);
  });

  test('180 days with long notes and 12 photos print whole on Letter', async ({ page }) => {
    await restoreDiary(page, buildLongDiary());
    await pressControl(page, 'Summary');
    await pressControl(page, 'All', 'radio');
    await page.setViewportSize({ width: 390, height: 1400 });
    await pressControl(page, 'Photos, None chosen');
    await expect(page.getByRole('checkbox')).toHaveCount(12);
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
    await pressControl(page, 'Done');

    const { pages, text } = await sharePdf(page);

    const removeSpaces = (value: string) => value.replace(/\s/g, '');
    expect.soft(pages[0], 'paper size').toMatchObject({ width: 612, height: 792 });
    expect.soft(pages[0]?.text, 'end of page 1').toContain('not clinical scores');
    expect
      .soft(
        LONG_NOTES.filter((note) => !removeSpaces(text).includes(removeSpaces(note))),
        'incomplete notes',
      )
      .toEqual([]);
    expect.soft(pages.flatMap(listBoxesInMargin), 'clipped content').toEqual([]);
    expect.soft(countImages(pages), 'photos and parts of photos').toBe(12);
    expect
      .soft(
        pages.filter((pdfPage) => pdfPage.text === ''),
        'blank pages',
      )
      .toEqual([]);
  });
});
