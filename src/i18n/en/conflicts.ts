export const conflicts = {
  title: 'Conflicts',
  earlier: 'Earlier conflicts',
  description: 'Replaced by newer edits.',
  emptyMessage:
    'When two devices change the same thing, the newer edit is kept and the other is saved here.',
  emptyTitle: 'No conflicts',
  unseen: 'New',
  unseenCount: '{{count, number}} new',
  markAllSeen: 'Mark all as seen',
  label: 'Conflict',
  summary: 'edited before syncing',
  explanation:
    'The newer edit was kept. This one is saved here in case you want it back.',
  notice: {
    thisDevice: 'A newer edit replaced yours',
    otherDevice: 'An edit from another device was replaced',
    message:
      'Two devices changed this before syncing. Both versions are saved.',
    compare: 'Compare versions',
  },
  restore: {
    title: 'Restore “{{title, abbreviated}}”?',
    replaceMessage:
      'This version replaces the newer edit, which is then saved in this list.',
    deletedMessage:
      'It was deleted after this edit. Restoring brings it back, with the edit.',
  },
} as const;
