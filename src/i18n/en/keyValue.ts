export const keyValue = {
  pairCount_zero: 'No pairs',
  pairCount_one: '{{count, number}} pair',
  pairCount_other: '{{count, number}} pairs',
  lookUp: 'Look up a key',
  noMatches: 'No key or value matches “{{text, abbreviated}}”.',
  empty: {
    title: 'No pairs yet',
    message:
      'Keep codes, numbers and other facts here, and copy them with one tap.',
  },
  addPair: 'Add pair',
  editPair: 'Edit pair',
  deleted: 'Pair deleted',
  key: 'Key',
  keyPlaceholder: 'For example, Booking code',
  value: 'Value',
  noValue: 'No value',
  copy: 'Copy {{key}}',
  copied: '{{key}} copied',
  duplicate: 'Duplicate key',
  errors: {
    emptyKey: 'Enter a key.',
    duplicateKey: 'Another pair already has this key.',
  },
} as const;
