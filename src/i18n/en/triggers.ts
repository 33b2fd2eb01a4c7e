export const triggers = {
  title: 'Trigger',
  subtitle: 'What starts this automation',
  kinds: {
    manual: { name: 'Manual', description: 'When you tap Run' },
    objectButton: {
      name: 'Button on an object',
      description: 'Adds a button to one object',
    },
    typeButton: {
      name: 'Button on a type',
      description: 'Adds a button to every object of a type',
    },
    boardDrop: {
      name: 'Drop on a board column',
      description: 'When you move a card into the column',
    },
    gridDrop: {
      name: 'Drop on a grid cell',
      description: 'When you move an object into the cell',
    },
    shortcut: {
      name: 'External shortcut',
      description: 'When another app opens its link',
    },
    schedule: {
      name: 'Schedule',
      description: 'Daily or weekly, at a set time',
    },
  },
  choose: {
    object: 'Choose an object',
    type: 'Choose a type',
    typeSubtitle: 'For its objects in this universe',
    board: 'Choose a board',
    column: 'Choose a column',
    grid: 'Choose a grid',
    cell: 'Choose a cell',
  },
  noColumns: {
    title: 'This board has no columns',
    message: 'Add a column to the board, then choose it here.',
  },
  descriptions: {
    objectButton: 'Button on {{title}}',
    typeButton: 'Button on every {{name}}',
    boardDrop: 'Drop on {{title}}, {{name}}',
    gridDrop: 'Drop on {{title}}, row {{row}}, column {{col}}',
    schedule: '{{days}} at {{time}}',
    otherDevice: '{{schedule}}, on another device',
    paused: '{{schedule}}, paused',
  },
  deleted: {
    objectButton: 'Button on a deleted object',
    typeButton: 'Button on a deleted type',
    boardDrop: 'Drop on a deleted column',
    gridDrop: 'Drop on a deleted cell',
  },
  schedule: {
    repeat: 'Repeat',
    daily: 'Daily',
    weekly: 'Weekly',
    days: 'Days',
    needsDay: 'Choose at least one day.',
    time: 'Time',
    nextRun: 'Next run',
    explanation:
      'A schedule runs on one device. Android runs it in the background. An iPhone notifies you, and runs it when you next open Asterism.',
    otherDevice: 'Runs on another device',
    moveHere: 'Move here',
    paused: 'Paused',
    turnOn: 'Turn on',
    notificationsOff:
      'Until you allow them, this schedule runs only when Asterism is open.',
  },
  notification: {
    categoryName: 'Scheduled automations',
    defaultTitle: 'Scheduled automation',
    body: 'It’s time for this automation. Tap to see its result.',
  },
  drop: {
    action: 'Run an automation on drop…',
    title: 'Run on drop',
    runsOne: 'Runs “{{name, abbreviated}}”',
    runsMany: 'Runs {{automationCount, number}} automations',
    create: 'New automation',
    toggle: 'Run {{name}} on drop',
    explanation:
      'It runs each time you move an object here, and its steps can use that object.',
  },
} as const;
