import { apiMock, buildErrorResponse } from '@test/api-mock';
import { setAppState } from '@test/app-state';
import {
  buildOwnProfile,
  buildTip,
  listSentBodies,
  mockList,
  mockOwnProfile,
} from '@test/community';
import { enterText, pressControl } from '@test/interactions';
import { networkState } from '@test/network-state';
import { flushUpdates, launchDiary, navigateTo, restartApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { TipInput } from '@/api/types';

const TIP = buildTip();
const NEW_TEXT = 'Cotton gloves at night';

async function openFeed(ownProfile = buildOwnProfile()) {
  mockOwnProfile(ownProfile);
  mockList('/tips', [TIP]);
  await launchDiary();
  await pressControl('Community', 'tab');
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}

async function setConnected(isConnected: boolean) {
  act(() => networkState.setState({ isConnected }));
  await flushUpdates();
}

async function failToPost(): Promise<TipInput> {
  await openFeed();
  apiMock.onPost('/tips').networkError();
  await pressControl('Share what helps you');
  await enterText('Your tip', NEW_TEXT);
  await pressControl('Post tip');
  return listSentBodies<TipInput>('post')[0]!;
}

beforeEach(() => networkState.setState(networkState.getInitialState()));

describe('feed', () => {
  it('is read again on pull-to-refresh', async () => {
    await openFeed();
    mockList('/tips', [buildTip({ text: NEW_TEXT })]);

    await pullToRefresh();

    expect(screen.getByText(NEW_TEXT)).toBeOnTheScreen();
  });

  it('is read again when the app returns after a night in the background', async () => {
    await openFeed();
    await setAppState('background');
    mockList('/tips', [buildTip({ text: NEW_TEXT })]);
    jest.setSystemTime(new Date('2027-01-10T08:00'));

    await setAppState('active');
    await flushUpdates();

    expect(screen.getByText(NEW_TEXT)).toBeOnTheScreen();
  });

  it('shows "No connection" above the loaded tips when the network is lost', async () => {
    await openFeed();

    await setConnected(false);

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByText(TIP.text)).toBeOnTheScreen();
  });

  it('is read again when the network returns', async () => {
    await openFeed();
    await setConnected(false);
    mockList('/tips', [buildTip({ text: NEW_TEXT })]);

    await setConnected(true);

    expect(screen.getByText(NEW_TEXT)).toBeOnTheScreen();
  });

  it('replaces the loaded tips when the account is suspended', async () => {
    await openFeed();
    apiMock.onGet('/tips').reply(403, buildErrorResponse('account_suspended'));

    await pullToRefresh();

    expect(screen.getByText('Your access is suspended')).toBeOnTheScreen();
    expect(screen.queryByText(TIP.text)).toBeNull();
  });

  it('says when a moderator has hidden the user’s profile and tips', async () => {
    await openFeed(buildOwnProfile({ hidden: true }));

    expect(screen.getByText('A moderator has hidden your profile')).toBeOnTheScreen();
  });

  it('removes a reported tip before it is read again', async () => {
    await openFeed();
    apiMock.onPost(`/tips/${TIP.id}/report`).reply(204);
    apiMock.onGet('/tips').networkError();

    await pressControl('More options for the tip by Maja');
    await pressControl('Report tip');
    await pressControl('Report');

    expect(screen.queryByText(TIP.text)).toBeNull();
  });
});

describe('failed post', () => {
  it('is retried with the same id and text after a restart', async () => {
    const { id } = await failToPost();

    await restartApp();
    await navigateTo('/community/tips/new');
    await pressControl('Post tip');

    expect(listSentBodies('post')[1]).toEqual({ id, text: NEW_TEXT });
  });

  it('gives the next tip a new id when the post did reach the server', async () => {
    const tip = await failToPost();
    mockList('/tips', [buildTip(tip)]);
    await pressControl('Back');

    await pressControl('Share what helps you');
    await enterText('Your tip', 'Another tip');
    await pressControl('Post tip');

    expect(listSentBodies('post')[1]).toEqual({
      id: expect.not.stringContaining(tip.id),
      text: 'Another tip',
    });
  });
});

it('returns to the published text when an unsaved edit is discarded', async () => {
  await openFeed();
  await navigateTo(`/community/tips/${TIP.id}`);
  await enterText('Your tip', NEW_TEXT);
  await pressControl('Back');
  await navigateTo(`/community/tips/${TIP.id}`);

  await pressControl('Discard changes');

  expect(screen.getByLabelText('Your tip')).toHaveDisplayValue(TIP.text);
});

it('opens one editor on a double tap', async () => {
  await openFeed();
  const button = screen.getByRole('button', { name: 'Share what helps you' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(screen.getAllByText('Share a tip', { includeHiddenElements: true })).toHaveLength(1);
});
