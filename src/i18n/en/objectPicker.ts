export const objectPicker = {
  search: 'Search all universes',
  recent: 'Recent',
  allUniverses: 'All universes',
  count_one: '{{count, number}} object',
  count_other: '{{count, number}} objects',
  create: '{{label}}: “{{title, abbreviated}}”',
  confirm_zero: 'Add',
  confirm_one: 'Add {{count, number}} object',
  confirm_other: 'Add {{count, number}} objects',
  noObjects: {
    title: 'Nothing to choose yet',
    message: 'Create another object and it will appear here.',
  },
  noMatches: {
    title: 'No matches',
    message: 'Check the spelling, or try fewer words.',
  },
} as const;
