export const cards = {
  taskStatus: { open: 'Open', doing: 'Doing', done: 'Done' },
  checklistProgress: '{{doneCount, number}} of {{itemCount, number}} done',
  noItems: 'No items',
  daysLate_one: '{{count, number}} day late',
  daysLate_other: '{{count, number}} days late',
  linkCount_one: '{{count, number}} link',
  linkCount_other: '{{count, number}} links',
} as const;
