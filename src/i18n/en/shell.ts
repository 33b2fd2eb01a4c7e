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
      'If nothing helps, save a copy of your files for repair. Reinstalling deletes everything that isn’t synced or in a backup.',
    saveCopy: 'Save a copy',
    copyFailed: 'The copy wasn’t saved',
  },
} as const;
