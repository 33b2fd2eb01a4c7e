export const universes = {
  empty: {
    title: 'Start your first universe',
    message:
      'A universe holds the notes, tasks and plans for one part of your life.',
  },
} as const;
