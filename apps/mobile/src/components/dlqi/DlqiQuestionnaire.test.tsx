import { DLQI_ITEMS } from '@psolace/core/dlqi';
import { pressControl } from '@test/interactions';
import { flushUpdates, launchDiary, navigateTo, restartApp, TODAY } from '@test/render-app';
import { sqliteEngine } from '@test/sqlite-engine';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Database } from '@/db/database';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { saveDraft } from '@/db/repositories/key-value';
import { dlqiQuestions } from '@/i18n/en/dlqi-questions';
import { DLQI_DRAFT_KEY } from '@/services/dlqi';

const HREF = '/dlqi/questionnaire';

/** Opens a draft in which every item but `itemNumber` scores 1. */
function openBlankItem(
  itemNumber: number,
  options?: Parameters<typeof launchDiary>[0],
): Promise<Database> {
  const selections = Object.fromEntries(
    DLQI_ITEMS.toSpliced(itemNumber - 1, 1).map(({ id }) => [
      id,
      id === 'work' ? 'noALittle' : 'aLittle',
    ]),
  );
  return launchDiary({
    ...options,
    href: HREF,
    insertData: (database) => saveDraft(database, DLQI_DRAFT_KEY, { startDate: TODAY, selections }),
  });
}

async function chooseOptions(...labels: string[]): Promise<void> {
  for (const label of labels) await pressControl(label, 'radio');
}

async function submitFromItem(itemNumber: number): Promise<void> {
  for (let index = itemNumber; index < DLQI_ITEMS.length; index += 1) await pressControl('Next');
  await pressControl('Submit');
}

describe('item 7', () => {
  it.each([
    [['Yes'], 3],
    [['Not relevant'], null],
    [['No', 'A lot'], 2],
    [['No', 'A little'], 1],
    [['No', 'Not at all'], 0],
    [['No', 'A lot', 'No'], 2],
    [['No', 'A lot', 'Yes'], 3],
  ])('stores %j as %s', async (labels, expectedAnswer) => {
    const database = await openBlankItem(7);

    await chooseOptions(...labels);
    await submitFromItem(7);

    const [response] = await listDlqiResponses(database);
    expect(response?.answers[6]).toBe(expectedAnswer);
  });

  it.each([[['No']], [['No', 'A lot', 'Yes', 'No']]])('is unanswered after %j', async (labels) => {
    await openBlankItem(7);

    await chooseOptions(...labels);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('hides its follow-up after "Yes"', async () => {
    await openBlankItem(7);

    await chooseOptions('No', 'Yes');

    expect(screen.queryByText(dlqiQuestions.workFollowUp)).toBeNull();
  });
});

describe('draft', () => {
  it('keeps an answer across a restart', async () => {
    await launchDiary({ href: HREF });
    await chooseOptions('A lot');

    await restartApp();
    await navigateTo(HREF);
    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'A lot' })).toBeChecked();
  });

  it('is discarded by "Start over"', async () => {
    await openBlankItem(7);

    await pressControl('Start over');
    await pressControl('Close');
    await navigateTo('/dlqi');

    expect(screen.getByRole('button', { name: 'Start questionnaire' })).toBeOnTheScreen();
  });

  it('is deleted by a submission', async () => {
    await openBlankItem(10);
    await chooseOptions('A little');
    await pressControl('Submit');

    await pressControl('New questionnaire');

    expect(screen.getByText(dlqiQuestions.items.symptoms)).toBeOnTheScreen();
  });
});

describe('submission', () => {
  async function failSubmission(): Promise<void> {
    await openBlankItem(10);
    await chooseOptions('A little');
    sqliteEngine.failurePattern = /insert into "dlqi_responses"/;
    await pressControl('Submit');
  }

  it('stores the local date, not the UTC date', async () => {
    const database = await openBlankItem(10, { now: '2027-01-10T00:30' });
    await chooseOptions('A little');

    await pressControl('Submit');

    expect(await listDlqiResponses(database)).toMatchObject([{ date: '2027-01-10' }]);
  });

  it('stores one response for a double press', async () => {
    const database = await openBlankItem(10);
    await chooseOptions('A little');

    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await pressControl('Submit');

    expect(await listDlqiResponses(database)).toHaveLength(1);
  });

  it('reports a failure', async () => {
    await failSubmission();

    expect(screen.getByText(/^This could not be saved/)).toBeOnTheScreen();
  });

  it('keeps the answer after a failure', async () => {
    await failSubmission();

    expect(screen.getByRole('radio', { name: 'A little' })).toBeChecked();
  });
});

it('shows the previous item on Android’s Back', async () => {
  const interceptPresses = jest.fn((_listener: () => void) => jest.fn());
  await openBlankItem(7, { adapters: { backButton: { interceptPresses } } });

  act(() => interceptPresses.mock.lastCall?.[0]());
  await flushUpdates();

  expect(screen.getByText(dlqiQuestions.items.sport)).toBeOnTheScreen();
});
