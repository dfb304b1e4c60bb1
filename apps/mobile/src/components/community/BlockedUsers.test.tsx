import { apiMock } from '@test/api-mock';
import { pressControl } from '@test/interactions';
import { flushUpdates, launchDiary } from '@test/render-app';
import { screen } from '@testing-library/react-native';

it('reports a failed unblock while a later one is pending', async () => {
  const items = [
    { userId: 'first', displayName: 'Maja' },
    { userId: 'second', displayName: 'Tomas' },
  ];
  let answerFirstRequest!: (response: [number]) => void;
  apiMock.onGet('/blocks').reply(200, { items, nextCursor: null });
  apiMock
    .onDelete('/blocks/first')
    .reply(() => new Promise((resolve) => (answerFirstRequest = resolve)));
  apiMock.onDelete('/blocks/second').reply(() => new Promise(() => {}));
  await launchDiary({ href: '/community/blocked' });
  await pressControl('Unblock Maja');
  await pressControl('Unblock Tomas');

  answerFirstRequest([503]);
  await flushUpdates();

  expect(screen.getByText(/^The service is unavailable/)).toBeOnTheScreen();
});
