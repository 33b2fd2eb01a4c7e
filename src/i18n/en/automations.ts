export const automations = {
  empty: {
    title: 'No automations yet',
    message: 'An automation runs a series of steps on your objects.',
  },
} as const;
