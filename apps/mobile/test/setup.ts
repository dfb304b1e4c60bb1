import 'react-native-gesture-handler/jestSetup';

import { cleanup, configure } from '@testing-library/react-native';
import fc from 'fast-check';

import { apiMock } from './api-mock';
import { resetAppState } from './app-state';
import { resetDeviceMedia } from './device-media';
import { resetDeviceStorage } from './device-storage';
import { resetKeyValueStores } from './key-value-stores';
import { resetNotificationCenter } from './notification-center';
import { resetSqliteEngine } from './sqlite-engine';
import { setTimeZone } from './time-zone';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@/route-context', () => require('./route-context'));

// React Native has these globals, and its Jest preset does not.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => setTimeout(callback),
  cancelIdleCallback: (id: number) => clearTimeout(id),
});

fc.configureGlobal({ seed: 20270109 });
configure({ asyncUtilTimeout: 3000 });

beforeEach(() => setTimeZone('Europe/Berlin'));

afterEach(() => {
  cleanup();
  jest.useRealTimers();
  apiMock.reset();
  resetAppState();
  resetDeviceMedia();
  resetKeyValueStores();
  resetNotificationCenter();
  resetSqliteEngine();
  resetDeviceStorage();
});
