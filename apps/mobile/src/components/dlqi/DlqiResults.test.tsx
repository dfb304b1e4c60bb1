import type { DlqiResponse } from '@psolace/core/dlqi';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { pressControl } from '@test/interactions';
import { launchDiary } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { dlqiResponses } from '@/db/schema';
import { dlqiQuestions } from '@/i18n/en/dlqi-questions';

const earlierResponse = buildDlqiResponse({ date: '2027-01-02', total: 12 });

function openResults(...responses: DlqiResponse[]): Promise<Database> {
  return launchDiary({
    href: '/dlqi',
    insertData: (database) => database.insert(dlqiResponses).values(responses),
  });
}

it('shows the attribution beside the score', async () => {
  await openResults(earlierResponse);

  expect(screen.getByText(dlqiQuestions.attribution)).toBeOnTheScreen();
});

it('shows the sub-scales of the latest response', async () => {
  await openResults(
    earlierResponse,
    buildDlqiResponse({ answers: [0, 0, 0, 0, 3, 2, 0, 0, 0, 0] }),
  );

  expect(screen.getByLabelText('Leisure 5 of 6')).toBeOnTheScreen();
});

it('states the number of "Not relevant" answers', async () => {
  await openResults(buildDlqiResponse({ answers: [1, 1, 1, 1, 1, null, null, 1, 1, 1] }));

  expect(screen.getByText('2 “Not relevant” answers count as 0.')).toBeOnTheScreen();
});

it.each([
  [8, /^4 points lower/, /^That is a meaningful improvement/],
  [12, /^The same score/, /^Not a meaningful change/],
  [13, /^1 point higher/, /^Not a meaningful change/],
  [16, /^4 points higher/, /^That is a meaningful change/],
])('describes the change from 12 to %i', async (total, expectedDifference, expectedMeaning) => {
  await openResults(earlierResponse, buildDlqiResponse({ total }));

  expect(screen.getByText(expectedDifference)).toBeOnTheScreen();
  expect(screen.getByText(expectedMeaning)).toBeOnTheScreen();
});

it('lists earlier results on request', async () => {
  const responses = Array.from({ length: 13 }, (_, index) =>
    buildDlqiResponse({ date: `2026-12-${10 + index}` }),
  );
  await openResults(...responses);

  await pressControl('Show earlier results');

  expect(screen.getAllByRole('button', { name: /, score 10,/ })).toHaveLength(13);
});

describe('deletion', () => {
  async function requestLatestDeletion(): Promise<Database> {
    const database = await openResults(earlierResponse, buildDlqiResponse({ total: 30 }));
    await pressControl(/, score 30,/);
    await pressControl('Delete result');
    return database;
  }

  it('makes the previous result the latest', async () => {
    await requestLatestDeletion();

    await pressControl('Delete');

    expect(screen.getByLabelText('DLQI score 12 of 30')).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const database = await requestLatestDeletion();

    await pressControl('Cancel');

    expect(await listDlqiResponses(database)).toHaveLength(2);
  });
});

it('shows the not-found screen for an unknown id', async () => {
  await launchDiary({ href: '/dlqi/unknown' });

  expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
});
