export const drag = {
  handle: 'Reorder {{label}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moveToTop: 'Move to top',
  moveToBottom: 'Move to bottom',
  moved: 'Moved to position {{position}} of {{total}}',
} as const;
