export const timeline = {
  entriesSince_one: '{{count, number}} entry',
  entriesSince_other: '{{count, number}} entries since {{month}}',
  order: { newest: 'Newest', oldest: 'Oldest' },
  empty: {
    title: 'No entries yet',
    message: 'Record what happened and when, in words or with an object.',
  },
  addEntry: 'Add entry',
  editEntry: 'Edit entry',
  deleted: 'Entry deleted',
  openObject: 'Open {{title}}',
  emptyEntryError: 'Say what happened, or choose an object.',
  form: {
    title: 'What happened',
    text: 'Details',
    chooseObject: 'Choose an object',
    removeObject: 'Remove object',
  },
} as const;
