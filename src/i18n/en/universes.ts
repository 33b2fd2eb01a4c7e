export const universes = {
  objectCount_one: '{{count, number}} object',
  objectCount_other: '{{count, number}} objects',
  empty: {
    title: 'Start your first universe',
    message:
      'A universe holds the notes, tasks and plans for one part of your life.',
  },
} as const;
