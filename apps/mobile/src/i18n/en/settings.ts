export const settings = {
  title: 'Settings',
  sections: {
    care: 'Your care',
    data: 'Your data',
    community: 'Community',
    appearance: 'Appearance',
    information: 'Information',
    account: 'Account',
  },
  profile: {
    title: 'Name and diagnosis',
    intro: 'These stay on your phone. Your community profile, if you have one, has its own.',
    saved: 'Changes saved',
    discard: {
      title: 'Discard your changes?',
      message: 'Your name and diagnosis will stay as they were.',
      action: 'Discard',
      cancel: 'Keep editing',
    },
  },
  treatments: 'Treatments',
  programs: 'Programs',
  help: 'When to get help',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  account: {
    signedIn: 'Signed in',
    confirmEmail: 'Confirm your address',
    confirmEmailHint: 'So a forgotten password cannot lock you out',
    changePassword: 'Change password',
    setPassword: 'Set a password',
    signInAgain: 'Sign in again',
    sessionEnded: 'The session of {{email}} has ended',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your diary stays on this phone, and only the account {{email}} opens it again. Reminders stop until you sign in.',
    unverified:
      'This address is not confirmed, so a code may never reach you. Enter your password to be sure you can get back in.',
    unverifiedWithoutSession:
      'This address is not confirmed, so a code may never reach you. Sign in once more first, to be sure you can get back in.',
    password: 'Password',
    useCode: 'Use a code instead',
  },
  about: {
    title: 'About Psolace',
    version: 'Version {{version}}',
    tagline: 'A diary for life with psoriasis and psoriatic arthritis.',
    topics: {
      purpose: {
        title: 'What it is for',
        text: 'A check-up shows one day. Your diary shows the weeks in between, so you and your doctor can see what changed and what helped.',
      },
      scores: {
        title: 'What the scores mean',
        text: 'The symptom score is the average of your five daily ratings. It follows your own course, and is not a diagnosis or a clinical measure.',
      },
    },
    credits: 'Credits',
    dlqi: 'Dermatology Life Quality Index',
    typeface: { title: 'Work Sans', text: 'The typeface, SIL Open Font License 1.1' },
    icons: { title: 'Ionicons', text: 'The icons, MIT License' },
  },
} as const;
