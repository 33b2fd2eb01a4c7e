export const trash = {
  title: 'Trash',
  itemCount_zero: 'Empty',
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  retention: 'Items are kept for {{dayCount}} days.',
  emptyTitle: 'Trash is empty',
  emptyMessage:
    'Objects and universes that you delete stay here for {{dayCount}} days, so you can bring them back.',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  moved: '“{{title, abbreviated}}” moved to Trash',
  restore: 'Restore',
  restoreItem: 'Restore {{title}}',
  restoring: 'Restoring “{{title, abbreviated}}”',
  restored: '“{{title, abbreviated}}” restored',
  restoredWithUniverse:
    '“{{title, abbreviated}}” restored, with “{{universeName, abbreviated}}”',
  droppedDependencies_one:
    'Restored without {{count, number}} dependency that would create a loop',
  droppedDependencies_other:
    'Restored without {{count, number}} dependencies that would create a loop',
  deleteForever: {
    action: 'Delete forever',
    title: 'Delete “{{title, abbreviated}}” forever?',
    progressTitle: 'Deleting “{{title, abbreviated}}” forever',
    object: 'Its links and history go with it. This can’t be undone.',
    universe:
      'Everything in Trash from this universe goes with it. This can’t be undone.',
  },
  emptyTrash: {
    action: 'Empty Trash',
    title: 'Empty Trash?',
    confirm: 'Delete all',
    progressTitle: 'Emptying Trash',
    message_one:
      '{{count, number}} item will be deleted forever. This can’t be undone.',
    message_other:
      '{{count, number}} items will be deleted forever. This can’t be undone.',
  },
} as const;
