export const list = {
  add: 'Add to list',
  addTask: 'Add a task',
  addObject: 'Add any object',
  empty: 'Type a task, or add any object.',
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  doneCount: '{{doneCount, number}} done',
  remove: 'Remove {{title}} from list',
  removed: 'Removed from list',
} as const;
