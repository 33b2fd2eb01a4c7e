export const settings = {
  dataSection: 'Data',
  appSection: 'App',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
} as const;
