export const reminders = {
  title: 'Reminders',
  diary: {
    title: 'Daily reminder',
    subtitle: 'Only on unlogged days',
    time: 'Reminder time',
    preview: 'What you will see',
    privacyHint: 'The message never names your condition.',
  },
  permission: {
    title: 'Notifications are off for Psolace',
    denied: 'To get reminders, allow notifications in your phone’s settings.',
    undetermined: 'Your reminders start again once you allow notifications on this phone.',
    request: 'Turn on reminders',
  },
  error: 'Your reminders could not be updated. Reopen Psolace to try again.',
  // Shown on the lock screen, so this text names no condition and no medicine.
  notifications: {
    diary: { title: 'Time for your diary', body: 'How was today? It takes about a minute.' },
    dose: { title: 'Something on your schedule is due', body: 'Open the app to see what it is.' },
  },
} as const;
