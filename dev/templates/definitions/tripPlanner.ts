import { createTextParameter } from '../../../src/models/automations/parameters';
import {
  buildChecklist,
  buildKeyValueList,
  buildNote,
  buildTask,
  pinObject,
} from '../objectBuilders';
import { getId, getInstant, PREVIOUS, TRIGGER } from '../references';
import type { ObjectInput, TemplateDefinition } from '../TemplateDefinition';

const STOPS = [
  {
    city: 'Tokyo',
    days: 'Days 1–3',
    title: 'Senso-ji',
    coordinates: { lat: 35.7148, lon: 139.7967 },
    address: 'Asakusa, Tokyo',
    text: 'Come back after dark, when the gates are lit and the crowds have gone.',
    arrival: {
      title: 'Land in Tokyo',
      dayOffset: 21,
      start: '10:30',
      end: '12:00',
      location: 'Haneda Airport',
    },
  },
  {
    city: 'Kyoto',
    days: 'Days 4–6',
    title: 'Fushimi Inari',
    coordinates: { lat: 34.9671, lon: 135.7727 },
    address: 'Fushimi, Kyoto',
    text: 'Start before 08:00. Allow two to three hours to the summit and back.',
    arrival: {
      title: 'Train to Kyoto',
      dayOffset: 24,
      start: '09:00',
      end: '11:15',
      location: 'Tokyo Station',
    },
  },
  {
    city: 'Hiroshima',
    days: 'Days 7–8',
    title: 'Miyajima',
    coordinates: { lat: 34.296, lon: 132.3198 },
    address: 'Hatsukaichi, Hiroshima',
    text: 'Check the tides: the gate stands in water at high tide, and you can walk to it at low tide.',
    arrival: {
      title: 'Train to Hiroshima',
      dayOffset: 27,
      start: '09:30',
      end: '11:10',
      location: 'Kyoto Station',
    },
  },
];

const locations = STOPS.map(
  ({ title, coordinates, address, text }): ObjectInput => ({
    typeId: 'location',
    title,
    fields: { ...coordinates, address },
    body: { text },
  }),
);

const events = STOPS.map(
  ({ arrival: { title, dayOffset, start, end, location } }): ObjectInput => ({
    typeId: 'event',
    title,
    containerId: getId('Itinerary'),
    fields: {
      start: getInstant(dayOffset, start),
      end: getInstant(dayOffset, end),
      location,
    },
  }),
);

const pins = STOPS.map(({ title, coordinates }, index) => ({
  id: `pin-${index}`,
  label: title,
  objectId: getId(title),
  ...coordinates,
}));

const cells = STOPS.flatMap(({ city, days, title, arrival }, row) => [
  { id: `city-${row}`, row, col: 0, kind: 'header', text: city, detail: days },
  {
    id: `arrival-${row}`,
    row,
    col: 1,
    kind: 'object',
    ref: getId(arrival.title),
    fieldKeys: ['start'],
  },
  {
    id: `sight-${row}`,
    row,
    col: 2,
    kind: 'object',
    ref: getId(title),
    fieldKeys: ['address'],
  },
]);

export const tripPlanner: TemplateDefinition = {
  id: 'trip-planner',
  name: 'Trip planner',
  description:
    'Your route, bookings and packing list in one place, and all of it works without a signal. It starts with eight days in Japan.',
  illustration: 'map',
  color: 'cyan',
  featuredTypeIds: ['map', 'checklist', 'grid'],
  objects: [
    pinObject({ typeId: 'map', title: 'Route', body: { pins } }),
    pinObject({ typeId: 'calendar', title: 'Itinerary' }),
    pinObject(
      buildChecklist('Packing', [
        'Passport and a copy of it',
        'Travel insurance details',
        'Bank card and some cash',
        'Plug adapter and charger',
        'Medicines',
        'Shoes for long walks',
        'Light raincoat',
      ]),
    ),
    {
      typeId: 'grid',
      title: 'Stop by stop',
      body: { rowCount: STOPS.length, columnCount: 3, cells },
    },
    pinObject(
      buildNote('Start here', [
        'Swap Japan for wherever you are going.',
        '',
        '1. Open [[Route]] and pin the places you want to see.',
        '2. Put flights, trains and check-ins in [[Itinerary]].',
        '3. Arrange both in [[Stop by stop]] to see the whole trip at once.',
        '4. Open a location and tap **Plan a visit** to get a task for it.',
        '',
        '## The night before',
        '',
        'Run **Still to arrange** in Search, tick off [[Packing]], and add your booking references to [[Essentials]].',
      ]),
    ),
    buildKeyValueList('Essentials', {
      Currency: 'Japanese yen (JPY)',
      Plugs: 'Type A, 100 V',
      Police: '110',
      'Ambulance and fire': '119',
      'Thank you': 'Arigato gozaimasu',
    }),
    ...locations,
    ...events,
    buildTask(
      'Check passport and visa rules',
      'open',
      2,
      'Look at the expiry date first: a renewal can take weeks.',
    ),
    buildTask(
      'Reserve train seats',
      'open',
      10,
      'From Tokyo to Kyoto, Mount Fuji is on the right.',
    ),
  ],
  links: [
    ['Land in Tokyo', 'depends-on', 'Check passport and visa rules'],
    ['Train to Kyoto', 'depends-on', 'Reserve train seats'],
    ['Train to Hiroshima', 'depends-on', 'Reserve train seats'],
    ['Itinerary', 'peer', 'Route'],
  ],
  savedQueries: [
    {
      name: 'Still to arrange',
      text: "SELECT task WHERE status != 'done' ORDER BY due",
    },
    {
      name: 'Coming up',
      text: 'SELECT event WHERE start >= today ORDER BY start',
    },
  ],
  automations: [
    {
      name: 'Plan a visit',
      trigger: { kind: 'typeButton', typeId: 'location' },
      steps: [
        [
          'createObject',
          {
            type: 'task',
            title: createTextParameter('Check hours and tickets for ', TRIGGER),
          },
        ],
        ['linkObjects', { objects: PREVIOUS, targets: TRIGGER }],
      ],
    },
  ],
};
