export const restore = {
  title: 'Restore from backup',
  intro: {
    title: 'Bring a universe back',
    message:
      'You’ll see what the file holds first. It becomes a new universe, so nothing you have is replaced.',
    backupTitle: 'A backup',
    backupDetail: 'The zip, with its images',
    jsonTitle: 'A JSON export',
    jsonDetail: 'Everything except images',
  },
  chooseFile: 'Choose file',
  changeFile: 'Change file',
  checking: 'Checking the file',
  restoring: 'Restoring',
  progressHint: 'Nothing is added until the restore finishes.',
  failed: 'Nothing was restored',
  contents: 'In this file',
  lastChanged: 'Last changed',
  objects_one: 'Object',
  objects_other: 'Objects',
  links_one: 'Link',
  links_other: 'Links',
  images_one: 'Image',
  images_other: 'Images',
  customTypes: 'Custom types',
  automations: 'Automations',
  savedQueries: 'Saved queries',
  typesSection: 'Objects by type',
  destination: 'Restore as a new universe',
  universeName: 'Universe name',
  start: 'Restore',
  finished: 'Restore complete',
  result_one: '{{count, number}} object is now in “{{name}}”.',
  result_other: '{{count, number}} objects are now in “{{name}}”.',
  openUniverse: 'Open universe',
  warnings: {
    missingImages_one: '{{count, number}} image isn’t in this file',
    missingImages_other: '{{count, number}} images aren’t in this file',
    missingImagesHint: 'Everything else is restored.',
    unresolvedLinks_one: '{{count, number}} link will be left out',
    unresolvedLinks_other: '{{count, number}} links will be left out',
    unresolvedLinksHint:
      'The other end was in another universe, and isn’t on this device.',
    cycle: 'Some dependencies form a loop',
    cycleHint: 'One dependency in each loop will be left out.',
  },
  errors: {
    damaged: 'This backup is damaged. Try another copy of it.',
    encrypted:
      'This zip has a password. Choose the backup as Asterism saved it.',
    invalidImage:
      'This backup is damaged: one of its images can’t be read. Try another copy of it.',
    invalidJson:
      'This backup isn’t valid JSON. If it was edited, look for comments, extra commas or text without quotes. Otherwise try another copy of it.',
    invalidMember:
      'This backup is damaged: “{{name}}” is missing or can’t be read. Try another copy of it.',
    invalidRecord:
      'This backup is damaged: entry {{position, number}} of “{{listName}}” can’t be read. Try another copy of it.',
    newer:
      'This backup was made by a newer version of Asterism. Update the app, then try again.',
    notUtf8:
      'This backup’s text isn’t UTF-8. If it was edited, save it again with the UTF-8 encoding.',
    recoveryCopy:
      'This is a recovery copy. Unzip it in your Files app, then choose a file from its Backups folder.',
    truncated:
      'This file is incomplete: its end is missing. Download or copy it again.',
    wrongKind:
      'This isn’t an Asterism backup or JSON export. For Markdown, CSV and Notion files, use Import.',
  },
} as const;
