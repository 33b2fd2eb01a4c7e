import type { ScoreBody } from '../../src/models/score/notes';
import { parseStaff } from './parseStaff';
import type { SampleWriter } from './SampleWriter';

/** The first four bars of Christian Petzold's minuet, which is in the public domain. */
export const MINUET: ScoreBody = {
  keySignature: 1,
  timeSignature: '3/4',
  notes: [
    ...parseStaff(
      'treble',
      'D5/4 G4/8 A4/8 B4/8 C5/8 D5/4 G4/4 G4/4 E5/4 C5/8 D5/8 E5/8 F#5/8 G5/4 G4/4 G4/4',
    ),
    ...parseStaff('bass', 'G3+B3+D4/2 A3/4 B3/2. C4/2. B3/2.'),
  ],
};

export async function addScores(writer: SampleWriter): Promise<void> {
  await writer.addObjects('Piano practice', 'score', [
    { title: 'Minuet in G', isPinned: true, body: MINUET },
  ]);
}
