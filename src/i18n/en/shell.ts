export const shell = {
  appName: 'Asterism',
  tabs: {
    universes: 'Universes',
    search: 'Search',
    automations: 'Automations',
    settings: 'Settings',
  },
  unexpectedError: 'Something went wrong. Try again.',
  unknownLink: 'Asterism can’t open that link.',
  screenError: {
    title: 'This screen stopped working',
    message: 'What you saved is still on this device. Try loading it again.',
  },
  starting: 'Opening Asterism',
  startupError: {
    title: 'Your data couldn’t be opened',
    message:
      'Nothing has been deleted. Check that this device has free storage and that Asterism is up to date, then try again.',
    copyHint:
      'If nothing helps, save a copy. It includes a backup of each universe that can still be read. Reinstalling deletes everything that isn’t synced or in a backup.',
    saveCopy: 'Save a copy',
    copyFailed: 'The copy wasn’t saved',
  },
  recoveryCopy: {
    backups_one: 'The copy has a backup of {{count, number}} universe',
    backups_other: 'The copy has backups of {{count, number}} universes',
    complete:
      'Check that you saved it outside Asterism. Then unzip it, and restore the files in its Backups folder. Trash and History aren’t in a backup.',
    incomplete:
      'Left out as unreadable: {{names}}. Reinstalling deletes them from this device. For the others, unzip the copy and restore the files in its Backups folder.',
    noBackups: 'No universe could be read',
    keepApp:
      'The copy has only the raw database and your images, which Asterism can’t restore. Keep it for repair. Synced data returns when you reinstall and sign in.',
    instructions: `{{title}}
{{message}}

How to restore

1. Check that this copy is saved outside Asterism and has a Backups folder.
2. Reinstall Asterism, or open it on another device. Reinstalling deletes everything that isn’t synced or in a backup.
3. Open Settings > Restore from backup, and choose a file from Backups. Repeat this for each universe.

The other files

assets has your images. asterism.db is the unchanged SQLite database, which Asterism can’t restore. On a computer, this command prints what can be saved from it:

sqlite3 asterism.db .recover
`,
  },
} as const;
