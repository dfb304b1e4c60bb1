export const reminders = {
  channelName: 'Reminders',
  // Shown on the lock screen, so this text names no condition and no medicine.
  notifications: {
    diary: { title: 'Time for your diary', body: 'How was today? It takes about a minute.' },
    dose: { title: 'Something is due today', body: 'Open the app to see your schedule.' },
  },
} as const;
