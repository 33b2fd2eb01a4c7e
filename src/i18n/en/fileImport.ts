export const fileImport = {
  title: 'Import',
  universeAction: 'Import files',
  intro: {
    title: 'Bring your data with you',
    message:
      'You’ll see what was found before anything is added. Your files stay as they are.',
    markdownTitle: 'Markdown files',
    markdownDetail: 'One object each, with front matter as fields',
    tableTitle: 'Spreadsheets',
    tableDetail: 'Each CSV or TSV file becomes a table',
    notionTitle: 'A Notion export',
    notionDetail: 'Export as Markdown & CSV, then choose the zip',
    directoryTitle: 'A folder, zip or Obsidian vault',
    directoryDetail: 'Links and images come along',
  },
  chooseFiles: 'Choose files',
  chooseOtherFiles: 'Choose other files',
  changeFiles: 'Change files',
  chooseDirectory: 'Choose folder',
  changeDirectory: 'Change folder',
  reading: 'Reading files',
  importing: 'Importing',
  progressHint: 'Nothing is added until the import finishes.',
  failed: 'Nothing was imported',
  found: 'Found',
  notes_one: 'Note',
  notes_other: 'Notes',
  tables_one: 'Table',
  tables_other: 'Tables',
  rows_one: 'Row',
  rows_other: 'Rows',
  images_one: 'Image',
  images_other: 'Images',
  skipped: 'Skipped',
  warningsTitle: 'Worth a look',
  location: '{{path}}, line {{line}}: “{{value}}”',
  locations:
    '{{path}}, line {{line}}: “{{value}}” and {{otherCount, number}} more',
  nothingFound: {
    title: 'Nothing to import',
    message:
      'Choose Markdown, CSV or TSV files, or a folder or zip that holds some.',
  },
  destination: 'Import into',
  newUniverse: 'New universe',
  universeName: 'Universe name',
  defaultUniverseName: 'Imported notes',
  noteCount_one: '{{count, number}} note',
  noteCount_other: '{{count, number}} notes',
  tableCount_one: '{{count, number}} table',
  tableCount_other: '{{count, number}} tables',
  notesAndTables: '{{notes}} and {{tables}}',
  start: 'Import {{contents}}',
  finished: 'Import complete',
  result_one: '{{contents}} is now in “{{name}}”.',
  result_other: '{{contents}} are now in “{{name}}”.',
  openUniverse: 'Open universe',
  table: {
    columnLabel: 'Column {{position}}',
    rangeEndLabel: '{{label}} end',
    imageLabel: 'Image {{position}}',
    columnCount_one: '{{count, number}} column',
    columnCount_other: '{{count, number}} columns',
    rowTitle: 'Row title',
    columnKind: '{{label}}, {{kind}}',
    kindHint: 'Cells that don’t fit stay as text',
    headerRow: 'Header row',
    line: 'Line {{line}}',
    noHeader: 'None',
    noHeaderDetail: 'Every line is a row',
    separator: 'Separator',
    separators: {
      tab: 'Tab',
      semicolon: 'Semicolon',
      comma: 'Comma',
      bar: 'Vertical bar',
    },
  },
  questions: {
    count_one: '{{count, number}} question',
    count_other: '{{count, number}} questions',
    remaining_one: 'Answer {{count, number}} question to import',
    remaining_other: 'Answer {{count, number}} questions to import',
    source: 'From line {{line}}. Your answer applies to all of “{{label}}”.',
    date: {
      title: 'Which date is {{value}}?',
      unanswered:
        '{{path}}, line {{line}}: the date “{{value}}” could have its day, month and year in more than one order. Choose one in the preview, or write dates as YYYY-MM-DD.',
    },
    dateOrCode: {
      title: 'Is {{value}} a date?',
      unanswered:
        '{{path}}, line {{line}}: “{{value}}” could be a date or a code. Choose one in the preview, or write dates as YYYY-MM-DD.',
    },
    number: {
      title: 'Which number is {{value}}?',
      unanswered:
        '{{path}}, line {{line}}: the number “{{value}}” could have a decimal mark or a thousands mark. Choose one in the preview, or save it without thousands marks and with two or four decimals.',
    },
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    yearFirst: 'Year first',
    notDate: 'Not a date',
    notDateDetail: 'Keep it as text',
    thousands: 'The mark groups thousands',
    decimals: 'The mark starts the decimals',
    approximately: 'About {{value}}',
  },
  reasons: {
    emptyTable: 'This file is empty.',
    rowTooLarge: 'A row can be up to 1 MB. Shorten its longest cells.',
    spreadsheet: 'Save this spreadsheet as CSV (UTF-8), then import that file.',
    tableNotUtf8:
      'The text isn’t UTF-8. Open it in your spreadsheet app, choose Save As with the format “CSV UTF-8”, and import it again.',
    tableTooLarge: 'A file can be up to 100 MB. Split it into smaller files.',
    unclosedQuote:
      'A cell starts with a quotation mark that isn’t closed properly. Correct the line, or save the file again from your spreadsheet app.',
    hidden: 'Hidden files and folders are left out.',
    linkedView:
      'A linked view only repeats rows of a database. Links to it open that database’s table.',
    nameNotUtf8:
      'The name can’t be read. Zip it again with UTF-8 names, or choose the file itself.',
    nestedZip: 'This zip is inside another. Import it by itself.',
    notUtf8:
      'The text isn’t UTF-8. Open it in a text editor, choose Save As with the UTF-8 encoding, and import it again.',
    noteTooLarge: 'A note can be up to 1 MB. Split it into smaller files.',
    plainText:
      'Rename it to end in .md if it’s a note, or .csv if it’s a table, then import it again.',
    unsupportedType: 'This kind of file can’t be imported.',
    unusedImage: 'None of the notes uses this image.',
  },
  warnings: {
    aboveHeader: 'Lines above the header row are left out.',
    dateSerials:
      'These numbers could be dates that a spreadsheet saved as day counts. If so, change the column’s kind to Date before you import.',
    droppedUnit:
      'These numbers are imported without their symbol. You can choose a currency in the column’s settings.',
    extraCells:
      'Some rows have more cells than the header, so they get extra columns.',
    keptAsText: 'Cells that don’t fit their column’s kind stay as text.',
    longTitle:
      'A title can have up to 500 characters. The whole text goes in the row’s notes.',
    renamedColumn:
      'A repeated column name gets a number, and one over 100 characters is shortened.',
    repeatedHeader: 'Lines that repeat the header row are left out.',
    totalRow:
      'Rows of totals are left out. The table adds up those columns itself.',
    twoDigitYear: 'Two-digit years are read as 1950 to 2049.',
    unmatchedTotal:
      'The last row is named like a total, but is imported like any other. Check it before you add up a column.',
    frontMatterComments:
      'The front matter has comments, so it also stays at the top of the note.',
    invalidFrontMatter:
      'The front matter can’t be read as fields, so it stays at the top of the note.',
  },
  directory: {
    missingFile: 'A file is no longer in the folder. Choose the folder again.',
    tooLarge:
      '“{{name}}” holds more than 1 GB. Import the folders inside it one at a time.',
    tooManyEntries:
      '“{{name}}” holds more than 50,000 files and folders. Import the folders inside it one at a time.',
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
