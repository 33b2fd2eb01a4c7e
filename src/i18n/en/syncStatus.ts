export const syncStatus = {
  section: 'Sync',
  modeLabel: 'Sync mode',
  modes: { cloud: 'Cloud', directory: 'Own folder', off: 'Off' },
  hints: {
    directory:
      'Choose the same folder on each device. Sync sends nothing to Asterism’s cloud.',
    off: 'Changes stay on this device only.',
  },
  directory: {
    title: 'Folder',
    change: 'Change',
    choose: 'Choose folder',
    checking: 'Checking the folder…',
    notChosen: {
      title: 'No folder chosen',
      message: 'Choose the folder that your devices share to start syncing.',
    },
    accessLost: {
      title: 'Can’t open “{{name}}”',
      message:
        'The folder was moved, or access to it was removed. Your changes are safe on this device.',
    },
  },
  cloudDialog: {
    title: 'Switch to cloud sync?',
    message:
      'Everything on this device is uploaded to your Asterism account. Your folder keeps its files, and gets no new changes.',
    confirm: 'Use cloud',
  },
  indicatorLabel: 'Sync status: {{label}}',
  states: {
    off: 'Sync off',
    signedOut: 'Signed out',
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    needsDirectory: 'Folder needed',
    failed: 'Sync failed',
  },
  pendingCount: '{{count, number}} waiting',
  rejectedCount: '{{count, number}} not synced',
  conflictCount_one: '{{count, number}} conflict',
  conflictCount_other: '{{count, number}} conflicts',
  offlineBar: 'Offline. Changes upload when you reconnect.',
  progress: {
    cloud: {
      uploading:
        'Uploading {{uploadedCount, number}} of {{totalCount, number}}',
      downloading: 'Downloading · {{downloadedCount, number}} so far',
    },
    directory: {
      uploading: 'Saving {{uploadedCount, number}} of {{totalCount, number}}',
      downloading: 'Reading the folder · {{downloadedCount, number}} so far',
    },
  },
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  retryHint_zero: 'Asterism keeps trying.',
  retryHint_one:
    '{{count, number}} change is safe on this device. Asterism keeps trying.',
  retryHint_other:
    '{{count, number}} changes are safe on this device. Asterism keeps trying.',
  unsupported: {
    title: 'Update Asterism to see everything',
    message_one: '{{count, number}} item was saved by a newer version.',
    message_other: '{{count, number}} items were saved by a newer version.',
  },
  readOnly: {
    title: 'Read-only on this device',
    message:
      'A newer version of Asterism changed this. Update the app to see and edit it.',
    versionLabel: 'Last version this device can read',
  },
  recoveredUniverseName: 'Recovered',
} as const;
