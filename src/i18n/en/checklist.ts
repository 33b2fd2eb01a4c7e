export const checklist = {
  addItem: 'Add item',
  deleteItem: 'Delete {{label}}',
  empty: 'No items yet. Add one, or paste a list.',
  emptyItem: 'Empty item',
  hideDone: 'Hide done',
  item: 'Item {{position, number}}',
  itemPlaceholder: 'New item',
  ofTotalDone: 'of {{itemCount, number}} done',
  progress: 'Items done',
  showDone: 'Show done',
} as const;
