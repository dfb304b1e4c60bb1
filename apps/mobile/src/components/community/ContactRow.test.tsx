import { apiMock } from '@test/api-mock';
import { pressControl } from '@test/interactions';
import { launchDiary } from '@test/render-app';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

const EMAIL = 'help+psolace@example.org';

beforeEach(async () => {
  apiMock.onGet('/operator').reply(200, { contactEmail: EMAIL });
  await launchDiary({ href: '/community/guidelines' });
});

it('opens the mail composer with a percent-encoded address', async () => {
  await pressControl('Contact the moderators');

  expect(openURL).toHaveBeenCalledWith('mailto:help%2Bpsolace@example.org');
});

it('offers to copy the address when no mail app is installed', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await pressControl('Contact the moderators');
  await pressControl('Copy address');

  expect(setStringAsync).toHaveBeenCalledWith(EMAIL);
});
