export const templates = {
  title: 'Templates',
  open: 'From template',
  introduction: 'Start a universe with linked objects already in place.',
  freeIntroduction:
    'Start a universe with linked objects already in place. It\u00a0counts towards your free limit.',
  objectCount_one: '{{count, number}} object',
  objectCount_other: '{{count, number}} objects',
  preview: {
    title: 'Template',
    name: 'Universe name',
    objects: 'What’s inside',
    showAll: 'Show everything',
    automations: 'Automations',
    savedQueries: 'Saved queries',
    use: 'Use template',
  },
} as const;
