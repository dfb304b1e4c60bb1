export const appLock = {
  title: 'App lock',
  subtitle: 'Face, fingerprint or passcode',
  noDeviceLock: 'Set a passcode in your phone’s settings first. The app lock uses the same one.',
  prompts: {
    unlock: 'Unlock Psolace',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
  },
  locked: 'Psolace is locked',
  lockedHint: 'Use your face, fingerprint or passcode to open your diary.',
  unlock: 'Unlock',
} as const;
