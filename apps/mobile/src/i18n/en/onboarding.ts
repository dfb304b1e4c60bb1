export const onboarding = {
  title: 'Set up your diary',
  progress: 'Step {{number}} of {{total}}',
  steps: {
    profile: {
      heading: 'First, a little about you',
      intro: 'This stays on your phone, and you can change it later.',
    },
    reminder: {
      heading: 'Would a daily reminder help?',
      intro: 'It stays quiet on days you have already logged.',
    },
    program: {
      heading: 'Would you like a guided program?',
      intro:
        'Eight weeks, with one short read and a few small tasks a week. You can also start one later.',
    },
  },
  displayName: 'Display name',
  displayNameHint: 'What Psolace calls you',
  diagnosis: 'Diagnosis',
  finish: 'Start my diary',
  existingDiary: 'Already have a diary?',
  restore: {
    title: 'Restore from an export',
    subtitle: 'Signing in does not bring a diary back from another phone. Its export file does.',
  },
  signedInAs: 'Signed in as {{email}}',
  switchAccount: 'Use another account',
} as const;
