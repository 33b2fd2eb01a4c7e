export const previews = {
  noText: 'No text',
  noValues: 'No values',
} as const;
