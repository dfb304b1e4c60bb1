import { apiMock } from '@test/api-mock';
import { buildOwnProfile, listSentBodies, mockOwnProfile } from '@test/community';
import { enterText, pressControl } from '@test/interactions';
import { launchDiary, navigateTo, restartApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

async function openFirstProfileForm() {
  mockOwnProfile(null);
  apiMock.onPut('/profile').reply(200, buildOwnProfile());
  await launchDiary({ href: '/community/profile' });
}

describe('publishing', () => {
  it('opens the Community tab', async () => {
    await openFirstProfileForm();

    await pressControl('Publish profile');

    expect(screen.getByRole('tab', { name: 'Community' })).toBeSelected();
  });

  it('keeps the tab after a restart without a connection', async () => {
    await openFirstProfileForm();
    await pressControl('Publish profile');
    apiMock.onGet('/profile').networkError();

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Community' })).toBeOnTheScreen();
  });

  it('does not prefill the sign-in address', async () => {
    await openFirstProfileForm();

    await pressControl('Show an e-mail address', 'switch');

    expect(screen.getByLabelText('Public e-mail address')).toHaveDisplayValue('');
  });

  it('does not send a hidden address', async () => {
    await openFirstProfileForm();
    await pressControl('Show an e-mail address', 'switch');
    await enterText('Public e-mail address', 'hidden@example.org');
    await pressControl('Show an e-mail address', 'switch');

    await pressControl('Publish profile');

    expect(listSentBodies('put')).toMatchObject([{ email: null }]);
  });
});

describe('unsaved changes', () => {
  async function reopenForm() {
    await pressControl('Back');
    await navigateTo('/community/profile');
  }

  it('survive Back', async () => {
    await openFirstProfileForm();
    await enterText('Short bio', 'Gardener');

    await reopenForm();

    expect(screen.getByLabelText('Short bio')).toHaveDisplayValue('Gardener');
  });

  it('are not restored after "Discard changes"', async () => {
    await openFirstProfileForm();
    await enterText('Short bio', 'Gardener');
    await reopenForm();

    await pressControl('Discard changes');
    await reopenForm();

    expect(screen.queryByRole('button', { name: 'Discard changes' })).toBeNull();
  });
});

describe('before publishing', () => {
  it('has no Community tab', async () => {
    mockOwnProfile(null);

    await launchDiary();

    expect(screen.queryByRole('tab', { name: 'Community' })).toBeNull();
  });

  it('keeps a dismissed invitation off Today after a restart', async () => {
    mockOwnProfile(null);
    await launchDiary();

    await pressControl('Dismiss the community invitation');
    await restartApp();

    expect(screen.queryByText('Join the community')).toBeNull();
  });
});
