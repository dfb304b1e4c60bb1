export const backup = {
  records: {
    dailyEntries: 'Daily entries',
    photos: 'Photos',
    bodyPoints: 'Photo spots',
    dlqiResponses: 'DLQI results',
    notes: 'Notes',
    treatments: 'Treatments',
    doses: 'Doses',
    programRuns: 'Programs',
    profiles: 'Profile',
    preferences: 'Preferences',
    drafts: 'Unsaved drafts',
  },
  sizes: {
    kilobytes: '{{size}}\u00A0KB',
    megabytes: '{{size}}\u00A0MB',
    gigabytes: '{{size}}\u00A0GB',
  },
  photoProgress: 'Photo {{completed}} of {{total}}',
  recordProgress: 'Reading the diary',
  keepOpen: 'Keep Psolace open until this finishes.',
  exportFirst: 'Export my diary first',
  suggestion: {
    title: 'Keep a copy of your diary',
    message: 'A month or more of it exists only on this phone.',
    action: 'Export',
    dismiss: 'Not now',
    dismissLabel: 'Not now, remind me to export later',
  },
  export: {
    title: 'Export all data',
    neverExported: 'No export yet',
    lastExported: 'Last export: {{date}}',
    heading: 'Your whole diary in one file',
    intro:
      'Keep it as a backup or restore it on a new phone. Entries, doses and DLQI results also open in a spreadsheet.',
    contents: 'In the file',
    omitPrivate: 'Leave out private photos',
    omitPrivateHint_one: '{{count}} photo would not be backed up',
    omitPrivateHint_other: '{{count}} photos would not be backed up',
    unencrypted: {
      title: 'The file is not encrypted',
      message:
        'Anyone who has it can read your diary and see your photos. Keep it somewhere private.',
    },
    action: 'Create export',
    progress: 'Creating your export',
    ready: 'Your export is ready',
    readyIntro:
      'Now save it somewhere other than this phone. Psolace removes its own copy the next time it starts.',
    missingPhotos_one: '{{count}} photo is no longer on this phone, so it is not in the file.',
    missingPhotos_other:
      '{{count}} photos are no longer on this phone, so they are not in the file.',
    share: 'Save or share',
    shareError: 'The file could not be shared. Please try again.',
    errorTitle: 'The export could not be created',
    errors: {
      tooLarge:
        'An export holds up to {{archiveSize}}, and your diary is larger. Delete some photos, then try again.',
      unknown: 'Check that your phone has free space, then try again.',
    },
  },
  restore: {
    title: 'Restore from an export',
    subtitle: 'From a backup or an old phone',
    heading: 'Bring your diary to this phone',
    intro:
      'Signing in does not bring your diary back, because it is never stored on our server. Its export file does.',
    steps: {
      export: { title: 'Export on your old phone', text: 'Open Settings, then Export all data.' },
      choose: { title: 'Choose the file here', text: 'One ZIP file, up to {{archiveSize}}.' },
      review: {
        title: 'Check before anything changes',
        text: 'You see what will be added or replaced. Nothing is deleted.',
      },
    },
    chooseFile: 'Choose export file',
    chooseAnotherFile: 'Choose another file',
    progress: 'Checking the file',
    previewHeading: 'Ready to restore',
    exportedOn: 'This export is from {{date}}. Every record and photo in it has been checked.',
    added: 'Will be added',
    replaced: 'Will be replaced',
    replacedHint: 'The export holds a later version of these than this phone does.',
    replacedDates: 'The entries of these days will be replaced:',
    moreDates_one: 'and {{count}} more entry',
    moreDates_other: 'and {{count}} more entries',
    nothingReplaced: 'Nothing on this phone will be replaced or deleted.',
    nothingDeleted: 'Everything else on this phone stays as it is.',
    endsRun:
      'Only one program runs at a time. The one on this phone continues, and the one in the export is added as ended.',
    action: 'Restore',
    upToDate: {
      title: 'Nothing to restore',
      message: 'This phone already has everything in that export, or a later version of it.',
    },
    restored: {
      title: 'Your diary is restored',
      message: 'You can pick up where you left off.',
      action: 'Go to Today',
    },
    unchanged: '{{reason}} Nothing on this phone has changed.',
    errors: {
      notZip: {
        title: 'This is not a ZIP file',
        reason:
          'A CSV, JSON or PDF file cannot be restored. Choose the whole export, whose name starts with psolace-diary and ends in .zip.',
      },
      truncated: {
        title: 'This file is incomplete',
        reason: 'Its download or copy probably stopped early. Transfer it again.',
      },
      corrupt: {
        title: 'This file is damaged',
        reason: 'Part of it cannot be read. Transfer it again, or use another export.',
      },
      unsafePath: {
        title: 'This file is not safe to open',
        reason: 'It points to places outside itself, which a Psolace export never does.',
      },
      unsupportedZip: {
        title: 'This kind of ZIP file cannot be opened',
        reason:
          'It has a password or an unusual format. Use the original export, or zip it again without a password.',
      },
      notBackup: {
        title: 'This is not a Psolace export',
        reason: 'There is no diary in it. Look for a file whose name starts with psolace-diary.',
      },
      multipleBackups: {
        title: 'This file holds several exports',
        reason: 'Restore them one at a time, each from its own ZIP file.',
      },
      newerVersion: {
        title: 'This export is from a newer Psolace',
        reason: 'Update the app on this phone, then try again.',
      },
      invalidDocument: {
        title: 'The diary in this file cannot be read',
        reason: 'Its diary.json was changed or damaged ({{detail}}). Use the original export.',
      },
      missingPhoto: {
        title: 'A photo is missing from this file',
        reason: 'It was removed or renamed after the export. Use the original export.',
      },
      tooLarge: {
        title: 'This file is too large',
        reason:
          'Psolace restores up to {{archiveSize}} in all, with up to {{documentSize}} of text and {{photoCount}} photos of {{photoSize}} each.',
      },
      unknown: {
        title: 'The export could not be restored',
        reason:
          'Check that the file is downloaded and that your phone has free space, then try again.',
      },
    },
  },
} as const;
