export const search = {
  empty: {
    title: 'Search everything',
    message: 'Find any object by its title, text or fields.',
  },
} as const;
