export const graph = {
  title: 'Graph',
  fit: 'Fit to screen',
  depth: 'Steps from the centre',
  stepCount_one: '{{count}} step',
  stepCount_other: '{{count}} steps',
  linkCount_one: '{{count, number}} link',
  linkCount_other: '{{count, number}} links',
  backlinkCount_one: '{{count, number}} backlink',
  backlinkCount_other: '{{count, number}} backlinks',
  hiddenBadge: '+{{count, number}}',
  truncated:
    'Showing the nearest {{shownCount, number}} of {{totalCount, number}}',
  typeInUniverse: '{{typeName}} in {{universeName}}',
  edge: '{{fromTitle}}, {{relation}}, {{toTitle}}',
  open: 'Open',
  center: 'Centre on this',
  empty: {
    title: 'No links yet',
    message: 'Link this to other objects, and they appear around it here.',
  },
  missing: {
    title: 'This object was deleted',
    message: 'Restore it from Trash to see its graph.',
  },
} as const;
