export const accountDeletion = {
  title: 'Delete account',
  intros: {
    account: 'Deleting {{email}} cannot be undone. It removes:',
    diary: 'Erasing the diary of {{email}} cannot be undone. It removes:',
  },
  server: { title: 'From our server', text: 'Your account, community profile and tips' },
  phone: {
    title: 'From this phone',
    text: 'Your entries, photos, DLQI results, notes, treatments, programs and reminders',
  },
  keepCopy: {
    title: 'Keep a copy of your diary',
    text: 'An export opens without Psolace, and can be restored into any account later.',
  },
  action: 'Delete my account',
  confirmations: {
    account: {
      title: 'Delete for good?',
      message:
        'Your account and the diary on this phone will be erased. Nobody can bring them back.',
      action: 'Delete account and diary',
    },
    diary: {
      title: 'Erase your diary?',
      message:
        'The diary on this phone will be erased, and nobody can bring it back. If your account still exists, it stays on our server.',
      action: 'Erase diary',
    },
  },
  sessionEnded: 'Your session has ended. Sign in again to delete your account from our server.',
  eraseDiaryOnly: 'Erase only this phone’s diary',
  results: {
    account: 'Your account and diary have been deleted.',
    diary: 'Your diary has been erased from this phone.',
  },
  pending: {
    requested: {
      title: 'Erase the diary on this phone?',
      message:
        'You asked to delete your account, but we could not confirm that it happened. Your diary is still here. If you can sign in, the account still exists.',
      cancel: 'Keep my diary',
    },
    confirmed: {
      title: 'Your diary is not erased yet',
      message:
        'Some of it could not be removed from this phone. Try again now, or Psolace will the next time it starts.',
      cancel: 'Later',
    },
  },
  eraseError: 'That did not work. Please try again.',
} as const;
