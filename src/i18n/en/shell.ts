export const shell = {
  tabs: {
    universes: 'Universes',
    search: 'Search',
    automations: 'Automations',
    settings: 'Settings',
  },
} as const;
