import { buildMeasures, type Measure, type Segment } from '../score/measures';
import { CLEFS, scoreBodySchema, type ScoreBody } from '../score/notes';
import { formatPitch, getKeyTonics } from '../score/pitches';
import { formatListItem } from './markdownList';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

function formatSegment(segment: Segment): string {
  return [
    segment.isRest ? 'rest' : segment.chord.map(formatPitch).join('+'),
    segment.isDotted && 'dotted',
    segment.duration,
    segment.isTiedToNext && 'tied',
  ]
    .filter(Boolean)
    .join(' ');
}

function listMeasureLines(measure: Measure): string[] {
  return CLEFS.filter(clef => measure[clef].length > 0).map(clef => {
    const content = measure[clef].map(formatSegment).join(', ');
    return formatListItem(`Bar ${measure.index + 1}, ${clef}: ${content}`);
  });
}

function convertToMarkdown(body: ScoreBody): string {
  const { major } = getKeyTonics(body.keySignature);
  return [
    formatListItem(`${major} major, ${body.timeSignature}`),
    ...buildMeasures(body).flatMap(listMeasureLines),
  ].join('\n');
}

function getSearchText({ notes }: ScoreBody): string {
  const names = notes.filter(note => !note.isRest).map(formatPitch);
  return [...new Set(names)].join(' ');
}

export const scoreType: ObjectTypeDefinition<ScoreBody> = {
  group: 'create',
  icon: 'music-clef-treble',
  fields: [],
  bodySchema: scoreBodySchema,
  createBody: () => ({ keySignature: 0, timeSignature: '4/4', notes: [] }),
  getSearchText,
  getSummary: body => ({ itemCount: buildMeasures(body).length }),
  convertToMarkdown,
};
