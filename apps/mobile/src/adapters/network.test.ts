import { configure } from '@react-native-community/netinfo';

import { nativeNetwork } from './network';

it('disables reachability polling once for all subscribers', () => {
  nativeNetwork.watchConnection(jest.fn());
  nativeNetwork.watchConnection(jest.fn());

  const { calls } = jest.mocked(configure).mock;
  expect(calls.map(([configuration]) => configuration.reachabilityShouldRun?.())).toEqual([false]);
});
