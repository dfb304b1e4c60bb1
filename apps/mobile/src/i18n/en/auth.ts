export const auth = {
  welcome: {
    headline: 'See how your psoriasis changes, day by day',
    benefits: {
      log: 'Log skin and joints in seconds',
      summary: 'Bring a clear summary to your doctor',
      privacy: 'Your diary stays on this phone',
    },
    sessionEndedTitle: 'Your session has ended',
    sessionEndedMessage: 'Your diary is still on this phone. Sign in again to use the community.',
    continueToDiary: 'Continue to my diary',
  },
  email: 'E-mail address',
  password: 'Password',
  passwordHint: 'At least {{count}} characters',
  requestCode: 'E-mail me a code',
  signUp: {
    title: 'Create account',
    intro:
      'Your account opens your diary on this phone. Your entries, photos and notes are never sent to us.',
    codeAlternative: 'Would you rather not have a password?',
    signInInstead: 'Sign in instead',
  },
  signIn: {
    title: 'Sign in',
    intro: 'Welcome back. Use the address that you signed up with.',
    codeAlternative:
      'Forgot your password, or never set one? Use a code, then set one in Settings.',
  },
  code: {
    title: 'Enter your code',
    intro: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Code',
    submit: 'Confirm code',
    format: 'Enter the 6 digits from the e-mail.',
    missing: 'No e-mail yet? Look in your spam folder.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
} as const;
