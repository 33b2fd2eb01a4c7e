export const cards = {
  checklistProgress: '{{doneCount, number}} of {{itemCount, number}} done',
  noItems: 'No items',
  daysLate_one: '{{count, number}} day late',
  daysLate_other: '{{count, number}} days late',
  linkCount_one: '{{count, number}} link',
  linkCount_other: '{{count, number}} links',
  moreThan: '{{value, number}}+',
} as const;
