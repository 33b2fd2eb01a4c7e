export const links = {
  title: { outgoing: 'Links', incoming: 'Backlinks' },
  showAll: {
    outgoing: 'Show all {{count, number}} links',
    incoming: 'Show all {{count, number}} backlinks',
  },
  empty: 'No links yet. Connect this to any object, in any universe.',
  add: 'Add link',
  edit: 'Edit link',
  editLabel: 'Edit {{relation}} link: {{title}}',
  remove: 'Remove link',
  removed: 'Link removed',
  from: 'From {{title}}',
  to: 'To {{title}}',
  relation: 'Relation',
  kinds: {
    outgoing: {
      reference: 'reference',
      parent: 'parent',
      child: 'child',
      peer: 'peer',
      'depends-on': 'depends-on',
    },
    incoming: {
      reference: 'reference',
      parent: 'child',
      child: 'parent',
      peer: 'peer',
      'depends-on': 'needed-by',
    },
  },
  customKind: {
    option: 'custom',
    label: 'Relation name',
    placeholder: 'For example, inspired by',
  },
  field: 'field',
  mention: 'mention',
  membership: { outgoing: 'contains', incoming: 'appears in' },
  errors: {
    self: 'An object can’t link to itself',
    duplicate: 'This link already exists',
    duplicateHint: 'Choose another relation.',
    cycle: 'Creates a dependency loop',
    cycleHint:
      '“{{toTitle, abbreviated}}” already depends on “{{fromTitle, abbreviated}}”. Choose another relation.',
    kindLength: 'Enter a name of 1 to {{limit}} characters.',
  },
} as const;
