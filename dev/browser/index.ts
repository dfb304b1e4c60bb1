import { type Adapters, nativeAdapters } from '@/adapters';

import { browserDateTimePicker } from './date-time-picker';
import { browserDeviceLock } from './device-lock';
import { browserFileSystem } from './file-system';
import { browserKeyValueStorage } from './key-value-storage';
import { addPrintPreview, browserPrinter } from './printer';
import { browserReminders, browserReminderTaps } from './reminders';
import { browserSharing } from './sharing';

/** The native adapters, with a stand-in for each one that a browser cannot run. */
export const browserAdapters: Adapters = {
  ...nativeAdapters,
  backButton: { interceptPresses: () => () => {} },
  dateTimePicker: browserDateTimePicker,
  deviceLock: browserDeviceLock,
  fileSystem: browserFileSystem,
  linking: {
    ...nativeAdapters.linking,
    openSettings: async () => alert('On a phone, this opens the system settings.'),
  },
  printer: browserPrinter,
  reminders: browserReminders,
  reminderTaps: browserReminderTaps,
  secureStorage: browserKeyValueStorage,
  sharing: addPrintPreview(browserSharing),
  systemAppearance: {
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  },
};
