export const members = {
  addExisting: 'Add existing',
  existingDescription: 'Search all universes',
  otherType: 'Another type',
  title: 'Name',
  open: 'Open',
  moveTo: 'Move to…',
  actions: 'Actions for {{title}}',
  removeDescription: 'The object itself is kept',
  showMore: 'Show more ({{hiddenCount, number}})',
} as const;
