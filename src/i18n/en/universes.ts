export const universes = {
  objectCount_one: '{{count, number}} object',
  objectCount_other: '{{count, number}} objects',
  objectUnit_one: 'object',
  objectUnit_other: 'objects',
  updated: 'Updated {{time}}',
  noObjects: 'Nothing here yet',
  name: 'Name',
  empty: {
    title: 'Start your first universe',
    message:
      'A universe holds the notes, tasks and plans for one part of your life.',
  },
  create: {
    action: 'Create universe',
    title: 'New universe',
    placeholder: 'Work, Home, Japan trip…',
  },
  rename: { title: 'Rename universe' },
  duplicate: {
    copyName: '{{name}} copy',
    numberedCopyName: '{{name}} copy {{copyNumber}}',
    progressTitle: 'Duplicating “{{name}}”',
    done: '“{{name}}” created',
    open: 'Open',
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message_zero:
      'It goes to Trash. After {{dayCount}} days it is deleted forever.',
    message_one:
      'It goes to Trash with the object in it. After {{dayCount}} days they are deleted forever.',
    message_other:
      'Its {{count, number}} objects and their links go to Trash. After {{dayCount}} days they are deleted forever.',
    confirmation: 'Type “{{name}}” to confirm',
    progressTitle: 'Moving “{{name}}” to Trash',
  },
  progressLabel: 'Objects',
  freePlan: {
    title: 'Free plan',
    usage: '{{count, number}} of {{limit}} universes',
    upgrade: 'Upgrade',
  },
  home: {
    search: 'Search {{name}}',
    pinned: 'Pinned',
    recent: 'Recent',
    types: 'Types',
    hideUnusedTypes: 'Hide unused types',
    allTypesHidden: 'A type appears here once you use it.',
    customTypes: 'Custom types',
    newType: 'New type',
    empty: {
      title: 'Add your first object',
      message:
        'Everything you keep here is an object, and any two can be linked.',
    },
    deleted: {
      title: 'This universe was deleted',
      message: 'You can restore it from Trash for {{dayCount}} days.',
      openTrash: 'Go to Trash',
    },
  },
  newObject: {
    title: 'New object',
    location: 'In {{name}}',
    locationAndUsage:
      'In {{name}} · {{count, number}} of {{limit}} objects used',
  },
  typeGroups: {
    write: 'Write',
    plan: 'Plan',
    data: 'Data',
    time: 'Time',
    arrange: 'Arrange',
    create: 'Create',
    places: 'Places',
    custom: 'Custom',
  },
} as const;
