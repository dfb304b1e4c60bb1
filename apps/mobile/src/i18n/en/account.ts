export const account = {
  confirmEmail: {
    title: 'Confirm your address',
    headline: 'Let’s check that it is you',
    message: 'We will send a 6-digit code to {{email}}. Other members never see this address.',
    done: 'Your address is confirmed.',
  },
  password: {
    setTitle: 'Set a password',
    changeTitle: 'Change password',
    intro:
      'Saving a new password signs you out on other phones. You can always sign in with a code too.',
    current: 'Current password',
    new: 'New password',
    forgotten: 'Forgot your current password?',
    useCode: 'Use a code instead',
    save: 'Save password',
    done: 'Your password is saved.',
  },
} as const;
