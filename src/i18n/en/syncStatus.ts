export const syncStatus = {
  section: 'Sync',
  modeLabel: 'Sync mode',
  modes: { cloud: 'Cloud', off: 'Off' },
  offHint: 'Changes stay on this phone only.',
  indicatorLabel: 'Sync status: {{label}}',
  states: {
    off: 'Sync off',
    signedOut: 'Signed out',
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    failed: 'Sync failed',
  },
  waitingCount: '{{count, number}} waiting',
  rejectedCount: '{{count, number}} not synced',
  conflictCount_one: '{{count, number}} conflict',
  conflictCount_other: '{{count, number}} conflicts',
  offlineBar: 'Offline. Changes upload when you reconnect.',
  uploading: 'Uploading {{uploadedCount, number}} of {{totalCount, number}}',
  downloading: 'Downloading · {{downloadedCount, number}} so far',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  retryHint_zero: 'Asterism keeps trying.',
  retryHint_one:
    '{{count, number}} change is safe on this phone. Asterism keeps trying.',
  retryHint_other:
    '{{count, number}} changes are safe on this phone. Asterism keeps trying.',
  unsupported: {
    title: 'Update Asterism to see everything',
    message_one: '{{count, number}} item was saved by a newer version.',
    message_other: '{{count, number}} items were saved by a newer version.',
  },
  readOnly: {
    title: 'Read-only on this phone',
    message:
      'A newer version of Asterism changed this. Update the app to see the changes and edit it.',
    versionLabel: 'Last version this phone can read',
  },
  recoveredUniverseName: 'Recovered',
} as const;
