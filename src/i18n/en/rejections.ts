export const rejections = {
  title: 'Not synced',
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  description_one: '{{count, number}} item is only on this device.',
  description_other: '{{count, number}} items are only on this device.',
  emptyTitle: 'Nothing was refused',
  emptyMessage: 'Anything the server can’t accept is listed here.',
  kinds: {
    universe: 'Universe',
    objectType: 'Custom type',
    object: 'Untitled',
    link: 'Link',
    automation: 'Automation',
    savedQuery: 'Saved query',
    conflict: 'Conflict',
    image: 'Image',
  },
  reasons: {
    tooLarge: 'Too large to upload. Make it smaller.',
    quotaExceeded: 'Your cloud storage is full. Delete what you don’t need.',
    invalid: 'The server didn’t accept it. Try updating the app.',
  },
} as const;
