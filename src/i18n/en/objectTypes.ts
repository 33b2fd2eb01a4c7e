import type { BuiltInTypeId } from '../../models/objectTypes';

interface TypeStrings {
  name: string;
  pluralName: string;
  count_one: string;
  count_other: string;
  create: string;
  emptyTitle: string;
  description: string;
}

export const objectTypes = {
  note: {
    name: 'Note',
    pluralName: 'Notes',
    count_one: '{{count, number}} note',
    count_other: '{{count, number}} notes',
    create: 'New note',
    emptyTitle: 'No notes in {{universeName}} yet',
    description: 'A note holds your writing, with headings, lists and links.',
  },
  markdown: {
    name: 'Markdown',
    pluralName: 'Markdown',
    count_one: '{{count, number}} Markdown page',
    count_other: '{{count, number}} Markdown pages',
    create: 'New Markdown page',
    emptyTitle: 'No Markdown pages in {{universeName}} yet',
    description:
      'A Markdown page keeps its source exactly as you write or import it.',
  },
  text: {
    name: 'Text',
    pluralName: 'Texts',
    count_one: '{{count, number}} text',
    count_other: '{{count, number}} texts',
    create: 'New text',
    emptyTitle: 'No texts in {{universeName}} yet',
    description:
      'A text holds plain words with no formatting, such as an address or a snippet.',
  },
  task: {
    name: 'Task',
    pluralName: 'Tasks',
    count_one: '{{count, number}} task',
    count_other: '{{count, number}} tasks',
    create: 'New task',
    emptyTitle: 'No tasks in {{universeName}} yet',
    description: 'A task is something to do, with a status and a due date.',
  },
  checklist: {
    name: 'Checklist',
    pluralName: 'Checklists',
    count_one: '{{count, number}} checklist',
    count_other: '{{count, number}} checklists',
    create: 'New checklist',
    emptyTitle: 'No checklists in {{universeName}} yet',
    description: 'A checklist holds steps to tick off, such as a packing list.',
  },
  list: {
    name: 'List',
    pluralName: 'Lists',
    count_one: '{{count, number}} list',
    count_other: '{{count, number}} lists',
    create: 'New list',
    emptyTitle: 'No lists in {{universeName}} yet',
    description:
      'A list keeps objects of any type in the order that you choose.',
  },
  board: {
    name: 'Board',
    pluralName: 'Boards',
    count_one: '{{count, number}} board',
    count_other: '{{count, number}} boards',
    create: 'New board',
    emptyTitle: 'No boards in {{universeName}} yet',
    description:
      'A board arranges cards in columns, such as To do, Doing and Done.',
  },
  table: {
    name: 'Table',
    pluralName: 'Tables',
    count_one: '{{count, number}} table',
    count_other: '{{count, number}} tables',
    create: 'New table',
    emptyTitle: 'No tables in {{universeName}} yet',
    description:
      'A table is a spreadsheet with formulas, whose rows you can open and link.',
  },
  record: {
    name: 'Record',
    pluralName: 'Records',
    count_one: '{{count, number}} record',
    count_other: '{{count, number}} records',
    create: 'New record',
    emptyTitle: 'No records in {{universeName}} yet',
    description:
      'A record keeps facts in fields that you name, such as a price or a date.',
  },
  keyvalue: {
    name: 'Key/value',
    pluralName: 'Key/value lists',
    count_one: '{{count, number}} key/value list',
    count_other: '{{count, number}} key/value lists',
    create: 'New key/value list',
    emptyTitle: 'No key/value lists in {{universeName}} yet',
    description:
      'A key/value list keeps facts to look up and copy, such as booking codes.',
  },
  hierarchy: {
    name: 'Hierarchy',
    pluralName: 'Hierarchies',
    count_one: '{{count, number}} hierarchy',
    count_other: '{{count, number}} hierarchies',
    create: 'New hierarchy',
    emptyTitle: 'No hierarchies in {{universeName}} yet',
    description:
      'A hierarchy arranges your objects in a tree of children, peers and dependencies.',
  },
  calendar: {
    name: 'Calendar',
    pluralName: 'Calendars',
    count_one: '{{count, number}} calendar',
    count_other: '{{count, number}} calendars',
    create: 'New calendar',
    emptyTitle: 'No calendars in {{universeName}} yet',
    description:
      'A calendar shows its events by month, and can import those on your device.',
  },
  event: {
    name: 'Event',
    pluralName: 'Events',
    count_one: '{{count, number}} event',
    count_other: '{{count, number}} events',
    create: 'New event',
    emptyTitle: 'No events in {{universeName}} yet',
    description:
      'An event has a start, an end and a place, such as a meeting or a trip.',
  },
  timeline: {
    name: 'Timeline',
    pluralName: 'Timelines',
    count_one: '{{count, number}} timeline',
    count_other: '{{count, number}} timelines',
    create: 'New timeline',
    emptyTitle: 'No timelines in {{universeName}} yet',
    description: 'A timeline records what happened and when, month by month.',
  },
  timelog: {
    name: 'Timelog',
    pluralName: 'Timelogs',
    count_one: '{{count, number}} timelog',
    count_other: '{{count, number}} timelogs',
    create: 'New timelog',
    emptyTitle: 'No timelogs in {{universeName}} yet',
    description:
      'A timelog times your work, and adds it up by day, week and month.',
  },
  diagram: {
    name: 'Diagram',
    pluralName: 'Diagrams',
    count_one: '{{count, number}} diagram',
    count_other: '{{count, number}} diagrams',
    create: 'New diagram',
    emptyTitle: 'No diagrams in {{universeName}} yet',
    description: 'A diagram joins shapes with arrows, for flows and plans.',
  },
  layout: {
    name: 'Layout',
    pluralName: 'Layouts',
    count_one: '{{count, number}} layout',
    count_other: '{{count, number}} layouts',
    create: 'New layout',
    emptyTitle: 'No layouts in {{universeName}} yet',
    description:
      'A layout gathers previews of your objects on a free canvas, such as a moodboard.',
  },
  grid: {
    name: 'Grid',
    pluralName: 'Grids',
    count_one: '{{count, number}} grid',
    count_other: '{{count, number}} grids',
    create: 'New grid',
    emptyTitle: 'No grids in {{universeName}} yet',
    description:
      'A grid places objects, headers and images in rows and columns.',
  },
  drawing: {
    name: 'Drawing',
    pluralName: 'Drawings',
    count_one: '{{count, number}} drawing',
    count_other: '{{count, number}} drawings',
    create: 'New drawing',
    emptyTitle: 'No drawings in {{universeName}} yet',
    description:
      'A drawing is a canvas for sketches and handwriting, with a pen and a highlighter.',
  },
  image: {
    name: 'Image',
    pluralName: 'Images',
    count_one: '{{count, number}} image',
    count_other: '{{count, number}} images',
    create: 'New image',
    emptyTitle: 'No images in {{universeName}} yet',
    description:
      'An image keeps a photo that you can crop, share and link to anything.',
  },
  score: {
    name: 'Score',
    pluralName: 'Scores',
    count_one: '{{count, number}} score',
    count_other: '{{count, number}} scores',
    create: 'New score',
    emptyTitle: 'No scores in {{universeName}} yet',
    description:
      'A score holds music that you write on a treble and a bass staff.',
  },
  map: {
    name: 'Map',
    pluralName: 'Maps',
    count_one: '{{count, number}} map',
    count_other: '{{count, number}} maps',
    create: 'New map',
    emptyTitle: 'No maps in {{universeName}} yet',
    description:
      'A map shows your places as pins, and works without a connection.',
  },
  location: {
    name: 'Location',
    pluralName: 'Locations',
    count_one: '{{count, number}} location',
    count_other: '{{count, number}} locations',
    create: 'New location',
    emptyTitle: 'No locations in {{universeName}} yet',
    description:
      'A location is a place with coordinates and an address, to link or to pin on a map.',
  },
} as const satisfies Record<BuiltInTypeId, TypeStrings>;
