export const storage = {
  cancelled: 'Cancelled. Nothing was changed.',
  freeLimit: {
    universes:
      'That would make {{requiredCount, number}} universes. The free plan holds {{limit}}.',
    objects:
      'That would make {{requiredCount, number}} objects. The free plan holds {{limit}} in each universe.',
  },
  newerDatabase:
    'Your data was saved by a newer version of Asterism. Update the app to open it.',
  notFound: 'This item has been deleted.',
  objectTooLarge:
    'An object can hold up to 1 MB. Move some of its content to another object.',
  titleTooLong: 'A title can have up to {{limit}} characters.',
  universeNameLength: 'Enter a name of 1 to {{limit}} characters.',
  unsupportedRecord:
    'This item was changed by a newer version of Asterism. Update the app to edit it.',
  device: {
    damaged:
      'The file that holds your data is damaged. Nothing has been deleted.',
    full: 'This device is out of storage. Free up some space, then try again.',
    ioFailed:
      'This device’s storage couldn’t be read or written. Check that it has free space, then try again.',
  },
  directory: {
    accessLost: 'Asterism can’t open the folder any more. Choose it again.',
    ioFailed:
      'Can’t read or write the folder. Check that it isn’t full or offline.',
    unusable: 'Asterism can’t save files in that folder. Choose another one.',
  },
} as const;
