import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, useStyles } from '../../components';
import type { Chord } from '../../models/score/chords';
import type { Clef, ScoreNote } from '../../models/score/notes';
import { getLineOffset, getStep } from '../../models/score/pitches';
import { getNoteIcon } from '../getNoteIcon';
import {
  createStyles,
  LINE_SPACING,
  STAFF_HEIGHT,
} from './styles/StaffThumbnail.styles';

const LINE_INDEXES = [0, 1, 2, 3, 4];
const MAX_CHORD_COUNT = 16;
const CHORD_SPACING = 18;
const ICON_SIZE = 22;
/** The centre of a note icon's head, measured from the top of the icon. */
const NOTE_HEAD_Y = ICON_SIZE * 0.71;

function getIconTop(note: ScoreNote): number {
  return note.isRest
    ? (STAFF_HEIGHT - ICON_SIZE) / 2
    : getLineOffset(note.clef, getStep(note)) * LINE_SPACING - NOTE_HEAD_Y;
}

interface StaffThumbnailProps {
  clef: Clef;
  chords: Chord[];
}

/** The contour of a staff's first notes, without accidentals, beams or bar lines. */
export function StaffThumbnail({
  clef,
  chords,
}: StaffThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.frame}>
      <View>
        {LINE_INDEXES.map(index => (
          <View
            key={index}
            style={[styles.line, { top: index * LINE_SPACING }]}
          />
        ))}
        <Icon name={`music-clef-${clef}`} size={STAFF_HEIGHT} color="text" />
        {chords.slice(0, MAX_CHORD_COUNT).flatMap((chord, index) =>
          chord.map(note => (
            <View
              key={note.id}
              style={[
                styles.note,
                {
                  left: STAFF_HEIGHT + index * CHORD_SPACING,
                  top: getIconTop(note),
                },
              ]}
            >
              <Icon
                name={getNoteIcon(note.duration, note.isRest)}
                size={ICON_SIZE}
                color="text"
              />
            </View>
          )),
        )}
      </View>
    </View>
  );
}
