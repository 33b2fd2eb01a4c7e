export const calendarImport = {
  title: 'Calendar import',
  off: 'Off',
  intro: {
    title: 'Bring in your device’s calendars',
    message:
      'Their entries become events that you can link to anything. Asterism only reads your calendars, and never changes them.',
    allow: 'Allow calendar access',
  },
  denied: {
    title: 'Calendar access is off',
    message:
      'To import events, allow Asterism to read your calendars in your device’s settings.',
    openSettings: 'Open settings',
  },
  sources: 'From this device',
  noSources: 'This device has no calendars',
  noSourcesHint: 'Add a calendar account in your device’s settings.',
  unlistedSource: 'No longer on this device. Its events are kept.',
  target: 'Import into',
  chooseTarget: 'Choose a calendar',
  newTargetTitle: 'My calendar',
  newTargetUniverse: 'Create the calendar in',
  newUniverse: 'New universe',
  newUniverseName: 'Calendars',
  explanation:
    'Covers one year back and two years ahead, and runs again whenever you open Asterism. Changes made here never reach your device’s calendars.',
  run: 'Import now',
  running: 'Importing events',
  finished: 'Import complete',
  upToDate: 'Already up to date',
  checked: 'Checked {{time}}.',
  lastChanges: 'Last changes',
  added: 'Added',
  changed: 'Changed',
  removed: 'Removed',
  errors: {
    title: 'Nothing was imported',
    freeLimit: 'Paused at the free limit',
    upgrade: 'Upgrade',
    targetDeleted:
      'The calendar that you import into was deleted. Restore it or choose another.',
  },
} as const;
