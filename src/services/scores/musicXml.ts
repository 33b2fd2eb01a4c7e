import {
  countMeasureTicks,
  countTicks,
  parseTimeSignature,
  splitIntoWrittenValues,
  TICK_COUNTS,
  type NoteValue,
  type WrittenDuration,
} from '../../models/score/durations';
import {
  buildMeasures,
  countUnusedTicks,
  createEmptyMeasure,
  type Measure,
  type Segment,
} from '../../models/score/measures';
import type {
  Alter,
  Clef,
  ScoreBody,
  TimeSignature,
} from '../../models/score/notes';

export const MUSIC_XML_MIME_TYPE = 'application/vnd.recordare.musicxml+xml';

const STAFF_NUMBERS: Record<Clef, number> = { treble: 1, bass: 2 };
const ACCIDENTAL_NAMES: Record<Alter, string> = {
  [-1]: 'flat',
  0: 'natural',
  1: 'sharp',
};

/** XML 1.0 cannot represent these characters, even as references. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r -\ufffd]/g;

function escapeText(text: string): string {
  return text
    .replace(INVALID_CHARACTER_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatValue({
  duration,
  isDotted,
}: NoteValue<WrittenDuration>): string {
  return `<type>${duration}</type>${isDotted ? '<dot/>' : ''}`;
}

function formatRest(value: NoteValue<WrittenDuration>, staff: number): string {
  return `<note><rest/><duration>${countTicks(
    value,
  )}</duration><voice>${staff}</voice>${formatValue(
    value,
  )}<staff>${staff}</staff></note>`;
}

// The MusicXML schema fixes the order of a note's child elements.
function formatChord(segment: Segment, staff: number): string[] {
  const tieTypes = [
    segment.isTiedToPrevious && 'stop',
    segment.isTiedToNext && 'start',
  ].filter(Boolean);

  return segment.chord.map(({ id, pitch, alter, octave }, index) =>
    [
      '<note>',
      index > 0 ? '<chord/>' : '',
      `<pitch><step>${pitch}</step><alter>${alter}</alter><octave>${octave}</octave></pitch>`,
      `<duration>${countTicks(segment)}</duration>`,
      ...tieTypes.map(type => `<tie type="${type}"/>`),
      `<voice>${staff}</voice>`,
      formatValue(segment),
      segment.accidentalNoteIds.includes(id)
        ? `<accidental>${ACCIDENTAL_NAMES[alter]}</accidental>`
        : '',
      `<staff>${staff}</staff>`,
      ...tieTypes.map(type => `<notations><tied type="${type}"/></notations>`),
      '</note>',
    ].join(''),
  );
}

/** Completes the measure with rests, because other programs report a short one as corrupt. */
function formatStaff(
  measure: Measure,
  clef: Clef,
  timeSignature: TimeSignature,
): string[] {
  const staff = STAFF_NUMBERS[clef];
  const padding = splitIntoWrittenValues(
    countUnusedTicks(measure[clef], timeSignature),
  ).reverse();
  return [
    ...measure[clef].flatMap(segment =>
      segment.isRest ? formatRest(segment, staff) : formatChord(segment, staff),
    ),
    ...padding.map(value => formatRest(value, staff)),
  ];
}

function formatAttributes(body: ScoreBody): string[] {
  const { beatCount, beatUnit } = parseTimeSignature(body.timeSignature);
  return [
    '<attributes>',
    `<divisions>${TICK_COUNTS.quarter}</divisions>`,
    `<key><fifths>${body.keySignature}</fifths></key>`,
    `<time><beats>${beatCount}</beats><beat-type>${beatUnit}</beat-type></time>`,
    '<staves>2</staves>',
    '<clef number="1"><sign>G</sign><line>2</line></clef>',
    '<clef number="2"><sign>F</sign><line>4</line></clef>',
    '</attributes>',
  ];
}

function formatMeasure(measure: Measure, body: ScoreBody): string[] {
  const tickCount = countMeasureTicks(body.timeSignature);
  return [
    `<measure number="${measure.index + 1}">`,
    ...(measure.index === 0 ? formatAttributes(body) : []),
    ...formatStaff(measure, 'treble', body.timeSignature),
    `<backup><duration>${tickCount}</duration></backup>`,
    ...formatStaff(measure, 'bass', body.timeSignature),
    '</measure>',
  ];
}

/** Returns a MusicXML 4.0 document with one part on two staves. */
export function convertToMusicXml(title: string, body: ScoreBody): string {
  // A part must have at least one measure.
  const measures =
    body.notes.length > 0 ? buildMeasures(body) : [createEmptyMeasure(0)];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<score-partwise version="4.0">',
    `<work><work-title>${escapeText(title)}</work-title></work>`,
    '<part-list><score-part id="P1"><part-name>Piano</part-name></score-part></part-list>',
    '<part id="P1">',
    ...measures.flatMap(measure => formatMeasure(measure, body)),
    '</part>',
    '</score-partwise>',
    '',
  ].join('\n');
}
