import { apiMock, buildErrorResponse } from '@test/api-mock';
import { enterText, pressControl } from '@test/interactions';
import { launchApp, navigateTo } from '@test/render-app';
import { TEST_USER } from '@test/test-diary';
import { screen } from '@testing-library/react-native';

async function enterCode() {
  await launchApp();
  await navigateTo({ pathname: '/code', params: { email: TEST_USER.email } });
  await enterText('Code', '123456');
}

async function enterWrongCode() {
  apiMock.onPost('/auth/verify').reply(400, buildErrorResponse('invalid_code'));
  await enterCode();
}

it('sends no second request while a code is being verified', async () => {
  apiMock.onPost('/auth/verify').reply(() => new Promise(() => {}));
  await enterCode();

  await enterText('Code', '123456 ');

  expect(apiMock.history.post).toHaveLength(1);
});

it('shows the error of a wrong code until the code is edited', async () => {
  await enterWrongCode();
  expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();

  await enterText('Code', '12345');

  expect(screen.queryByText(/^That code is wrong/)).toBeNull();
});

it('clears the previous code when a new one is requested', async () => {
  apiMock.onPost('/auth/code').reply(204);
  await enterWrongCode();

  await pressControl('Send a new code');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});
