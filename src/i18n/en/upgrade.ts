export const upgrade = {
  title: 'Room for everything',
  freePlan:
    'The free plan holds {{universeLimit}} universes with {{objectLimit}} objects in each.',
  fullVersion: 'You have the full version, with no limits.',
  violation: {
    universes: 'That would make {{requiredCount, number}} universes',
    objects:
      'That would make {{requiredCount, number}} objects in one universe',
    message: 'Everything you already have stays editable.',
  },
  usage: {
    universesLabel: 'Universes',
    universes: '{{usedCount, number}} of {{limit}}',
    objects: '{{usedCount, number}} of {{limit}} objects',
    limitReached: 'Limit reached · {{usedCount, number}} of {{limit}}',
  },
  benefits: {
    title: 'With the full version',
    universes: 'Unlimited universes',
    objects: 'Unlimited objects in each',
    devices: 'On every device you sign in to',
  },
} as const;
