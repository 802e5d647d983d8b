export const backup = {
  title: 'Back up and restore',
  heading: 'Keep a copy of your hours',
  intro:
    'Your hours are stored on this phone. Save a backup file somewhere safe, in case you lose or replace it.',
  emptyTitle: 'Coming from another phone?',
  emptyBody: 'Restore its backup file to bring over your hours, jobsites and settings.',
  share: 'Save a backup',
  onThisPhone: 'On this phone',
  contents:
    'A backup also holds your settings. Anyone who has the file can read it. Your sign-in and subscription are not in it.',
  records: {
    sites: 'Jobsites',
    entries: 'Entries',
    plannedShifts: 'Planned shifts',
    invoices: 'Invoices',
  },
  restore: 'Restore from a file',
  refusedTitle: "That file can't be restored",
  chooseAnother: 'Choose another file',
  nothingChanged: 'Nothing was changed',
  confirmTitle: 'Restore this backup?',
  savedAt: 'Saved %{date}, %{time}',
  replaceTitle: 'It replaces everything on this phone',
  replaceBody: {
    one: "Your entry, jobsites and settings here will be replaced. This can't be undone.",
    other:
      "Your %{count} entries, jobsites and settings here will be replaced. This can't be undone.",
  },
  confirm: 'Restore',
  confirmReplace: 'Replace and restore',
  restored: 'Backup restored',
  settingsNotRestored:
    "Your hours were restored, but your settings couldn't be saved. Free up space and restore the file again.",
  problems: {
    empty: 'The file is empty. Copy or download it again.',
    truncated: 'The file is cut off or damaged. Copy or download it again.',
    foreign:
      "This isn't a Jobsite Timesheet backup. Look for a file named jobsite-timesheet-backup.",
    newer: 'A newer version of the app made this backup. Update the app, then try again.',
    invalid: "The file holds a value that isn't valid, at %{path}. Try another backup.",
    tooLarge: 'The file is over %{megabytes} MB, which is too large for a backup.',
    unreadable: "The file couldn't be read as text. Check that it's a backup and fully downloaded.",
  },
};
