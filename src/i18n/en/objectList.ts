export const objectList = {
  countInUniverse: '<count>{{countLabel}}</count> in {{universeName}}',
  search: 'Search {{pluralName}}',
  editType: 'Edit type',
  pin: 'Pin',
  unpin: 'Unpin',
  pinned: 'Pinned to the top of {{universeName}}',
  unpinned: 'Unpinned',
  sort: {
    title: {
      label: 'Title',
      ascending: 'Sorted by title, A to Z',
      descending: 'Sorted by title, Z to A',
    },
    updatedAt: {
      label: 'Updated',
      ascending: 'Sorted by update, oldest first',
      descending: 'Sorted by update, newest first',
    },
  },
} as const;
