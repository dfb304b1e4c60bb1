import { pressControl } from '@test/interactions';
import { launchDiary } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

beforeEach(async () => {
  await launchDiary();
  await pressControl(/^When to get help/);
});

it('dials the helpline', async () => {
  await pressControl(/^Call 116 123/);

  expect(openURL).toHaveBeenCalledWith('tel:116123');
});

it('shows the number when the device cannot dial', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No application handles tel:'));

  await pressControl(/^Call 988/);

  expect(screen.getByText(/You can dial 988 from any phone/)).toBeOnTheScreen();
});
