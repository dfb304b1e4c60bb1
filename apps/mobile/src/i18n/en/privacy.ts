export const privacy = {
  title: 'Privacy',
  heading: 'Your diary stays on this phone',
  intro: 'Psolace has no adverts, no analytics and no tracking.',
  topics: {
    phone: {
      title: 'Only on this phone',
      text: 'Your entries, photos, DLQI answers, notes, treatments and programs. We never receive them, and another account on this phone cannot see them.',
    },
    server: {
      title: 'On our server',
      text: 'Your sign-in address, a scrambled form of your password and your open sessions. Your network address is used to slow down repeated sign-in attempts.',
    },
    community: {
      title: 'In the community, if you join',
      text: 'Members see the name, diagnosis, bio and tips you publish, and an e-mail address only if you choose to show one. These, your reports and the members you block are stored on our server.',
    },
    backups: {
      title: 'Not in phone backups',
      text: 'Your diary is left out of iCloud and Android backups. An export is the only way to move it or keep a copy.',
    },
    sharing: {
      title: 'When you share a file',
      text: 'Exports and PDF summaries are not encrypted, and go only where you send them. Psolace removes its own copy the next time it starts.',
    },
    deletion: {
      title: 'When you delete your account',
      text: 'Your account, community profile and tips leave our server, and your diary and photos are erased from this phone.',
    },
  },
} as const;
