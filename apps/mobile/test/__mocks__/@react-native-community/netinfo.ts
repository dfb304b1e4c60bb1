import { networkState } from '../../network-state';

export const configure = jest.fn();

export function addEventListener(listener: (state: object) => void) {
  listener(networkState.getState());
  return networkState.subscribe(listener);
}
