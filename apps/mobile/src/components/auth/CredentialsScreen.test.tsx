import { apiMock, buildErrorResponse } from '@test/api-mock';
import { enterText, pressControl } from '@test/interactions';
import { launchApp } from '@test/render-app';
import { TEST_USER } from '@test/test-diary';
import { screen } from '@testing-library/react-native';

it('carries an address that already has an account from sign-up to sign-in', async () => {
  apiMock.onPost('/auth/signup').reply(409, buildErrorResponse('email_taken'));
  await launchApp();
  await pressControl('Create account');
  await enterText('E-mail address', TEST_USER.email);
  await enterText('Password', 'calm skin days');
  await pressControl('Create account');

  await pressControl('Sign in instead');

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_USER.email);
});
