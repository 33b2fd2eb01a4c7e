export const shortcuts = {
  title: 'Shortcuts',
  open: 'Get the link and set it up',
  links: 'Links',
  copy: 'Copy',
  copyLinkOf: 'Copy link of {{name}}',
  copied: 'Link copied',
  privacy:
    'A link works only on this device. Keep it private: any app or web page that has one can run these automations.',
  empty: {
    title: 'No links yet',
    message:
      'Give an automation the “External shortcut” trigger, and its link appears here.',
    action: 'Go to Automations',
  },
  setup: 'Set up',
  system: 'Device',
  ios: {
    name: 'iPhone',
    steps: {
      create: 'In the Shortcuts app, tap + to make a shortcut.',
      paste: 'Add the “Open URLs” action and paste the link into it.',
      run: 'Run it from Siri or the Home Screen. For a set time, add it under Automation, Time of Day.',
    },
    limitTitle: 'A locked iPhone can’t run a link',
    limitMessage:
      'A link has to open Asterism, and iOS allows that only when the device is unlocked. The Schedule trigger catches up when you next open Asterism.',
  },
  android: {
    name: 'Android',
    steps: {
      create: 'In an automation app such as Tasker, make a new task.',
      paste:
        'Add the action that opens a link (“Browse URL” in Tasker) and paste the link into it.',
      run: 'Choose what starts the task, such as a time, a place or a widget.',
    },
    limitTitle: 'A link opens Asterism',
    limitMessage:
      'The automation app may need permission to display over other apps. To run in the background, use the Schedule trigger.',
  },
  reset: {
    label: 'Reset links',
    title: 'Reset all links?',
    message:
      'Every link you copied on this device stops working. Copy the new links into your shortcuts.',
    confirm: 'Reset',
    done: 'Links reset',
  },
  missingAutomation:
    'That link’s automation was deleted. Copy a new link in Settings, under Shortcuts.',
  wrongTrigger:
    'To run that automation from a link, set its trigger to “External shortcut”.',
} as const;
