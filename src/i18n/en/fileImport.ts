export const fileImport = {
  title: 'Import',
  intro: {
    title: 'Bring your notes with you',
    message:
      'You’ll see what was found before anything is added. Your files stay as they are.',
    markdownTitle: 'Markdown files',
    markdownDetail: 'One object each, with front matter as fields',
    zipTitle: 'A zipped folder or vault',
    zipDetail: 'Links and images come along',
    hint: 'Coming from Obsidian? In your Files app, press and hold the vault’s folder, choose Compress, then pick the zip here.',
  },
  chooseFiles: 'Choose files',
  chooseOtherFiles: 'Choose other files',
  changeFiles: 'Change files',
  reading: 'Reading files',
  importing: 'Importing',
  progressHint: 'Nothing is added until the import finishes.',
  failed: 'Nothing was imported',
  found: 'Found',
  notes_one: 'Note',
  notes_other: 'Notes',
  images_one: 'Image',
  images_other: 'Images',
  skipped: 'Skipped',
  warningsTitle: 'Worth a look',
  nothingFound: {
    title: 'No notes to import',
    message: 'Choose Markdown files, or a zip that holds some.',
  },
  destination: 'Import into',
  newUniverse: 'New universe',
  universeName: 'Universe name',
  defaultUniverseName: 'Imported notes',
  start_one: 'Import {{count, number}} note',
  start_other: 'Import {{count, number}} notes',
  finished: 'Import complete',
  result_one: '{{count, number}} note is now in “{{name}}”.',
  result_other: '{{count, number}} notes are now in “{{name}}”.',
  openUniverse: 'Open universe',
  reasons: {
    hidden: 'Hidden files and folders are left out.',
    nameNotUtf8:
      'The name can’t be read. Zip it again with UTF-8 names, or choose the file itself.',
    nestedZip: 'This zip is inside another. Import it by itself.',
    notUtf8:
      'The text isn’t UTF-8. Open it in a text editor, choose Save As with the UTF-8 encoding, and import it again.',
    noteTooLarge: 'A note can be up to 1 MB. Split it into smaller files.',
    unsupportedType: 'This kind of file can’t be imported.',
    unusedImage: 'None of the notes uses this image.',
  },
  warnings: {
    frontMatterComments:
      'The front matter has comments, so it also stays at the top of the note.',
    invalidFrontMatter:
      'The front matter can’t be read as fields, so it stays at the top of the note.',
  },
  archive: {
    damaged: '“{{name}}” is damaged or incomplete. Download or zip it again.',
    encrypted: '“{{name}}” has a password. Zip the files again without one.',
    expandedTooLarge:
      '“{{name}}” holds more than 1 GB once unzipped. Split it into smaller zips.',
    tooLarge: '“{{name}}” is larger than 100 MB. Split it into smaller zips.',
    tooManyEntries:
      '“{{name}}” holds more than 50,000 files and folders. Split it into smaller zips.',
    unsafePath:
      '“{{name}}” has paths that lead outside its own folder (../). Zip the folder again.',
    unsupportedCompression:
      '“{{name}}” uses a kind of compression that Asterism can’t read. Zip it again with the standard settings.',
  },
} as const;
