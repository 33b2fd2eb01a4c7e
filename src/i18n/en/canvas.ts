export const canvas = {
  zoom: '{{percentage, number}}%',
  fitToScreen: 'Fit to screen, zoom {{percentage, number}}%',
  exportPng: 'Export as PNG',
} as const;
