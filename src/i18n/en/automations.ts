export const automations = {
  untitled: 'Untitled automation',
  count_one: '{{count, number}} automation',
  count_other: '{{count, number}} automations',
  create: 'New automation',
  chooseUniverse: 'Choose its universe',
  steps: 'Steps',
  run: 'Run',
  runNamed: 'Run {{name}}',
  running: 'Running “{{name, abbreviated}}”…',
  actionsFor: 'Actions for {{name}}',
  lastRun: 'Ran {{time}}',
  neverRun: 'Not run yet',
  deleted: '“{{name, abbreviated}}” deleted',
  duplicated: 'Duplicated. This copy’s trigger is Manual.',
  triggerObject: {
    title: 'Run with which object?',
    subtitle: 'Its trigger usually supplies one',
  },
  empty: {
    title: 'No automations yet',
    message:
      'Chain steps such as stopping a timelog and writing to your journal, then run them with one tap.',
  },
  noUniverse: {
    title: 'Start with a universe',
    message:
      'An automation runs a series of steps on the objects of a universe.',
    action: 'Go to Universes',
  },
  result: {
    endTime: { ok: 'Finished at {{time}}', failed: 'Failed at {{time}}' },
    stepsAndDuration_zero: 'No steps',
    stepsAndDuration_one:
      '{{count, number}} step in {{seconds, number}}\u00a0s',
    stepsAndDuration_other:
      '{{count, number}} steps in {{seconds, number}}\u00a0s',
    finished: '“{{name, abbreviated}}” finished',
    output: 'Output',
    noOutput: 'No output',
    addedTo: 'Added to',
    copy: 'Copy',
    copied: 'Copied',
    showMore: 'Show more',
    moreObjects_one: '{{count, number}} more object',
    moreObjects_other: '{{count, number}} more objects',
    earlierSteps: 'The steps before it have taken effect.',
    editStep: 'Edit step',
    upgrade: 'Upgrade',
    signIn: 'Sign in',
  },
  snooze: {
    start: 'Snooze for 1 hour',
    hint: 'Hides this sheet until {{time}}. Failed runs still show.',
    until: 'Snoozed until {{time}}',
    effect: 'It still runs, but shows its result only if it fails.',
    end: 'End snooze',
  },
  history: {
    title: 'Run history',
    scope: 'On this device',
    emptyTitle: 'No runs yet',
    emptyMessage:
      'Run the automation, and its last {{limit}} runs on this device are listed here.',
  },
} as const;
