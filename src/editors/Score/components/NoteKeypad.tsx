import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Chip,
  IconButton,
  SegmentedControl,
  Touchable,
  useStyles,
} from '../../../components';
import { CLEFS, PITCHES, type Clef } from '../../../models/score/notes';
import { createStyles } from '../styles/ScoreEditor.styles';
import type { NoteTools } from '../viewmodel/useNoteTools';

/** Adds and selects notes without touching the staves, which a screen reader cannot do. */
export function NoteKeypad({ tools }: { tools: NoteTools }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [chosenClef, setChosenClef] = useState<Clef>('treble');
  const [isChordMember, setIsChordMember] = useState(false);
  const clef = tools.selectedNote?.clef ?? chosenClef;

  function chooseClef(nextClef: Clef): void {
    setChosenClef(nextClef);
    tools.selectNote(null);
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.keypadRow}>
        <View style={styles.chips}>
          <SegmentedControl
            label={t('score.keypad.staff')}
            options={CLEFS.map(value => ({
              value,
              label: t(`score.clefs.${value}`),
            }))}
            value={clef}
            onChange={chooseClef}
          />
          <Chip
            role="checkbox"
            label={t('score.keypad.chord')}
            isSelected={isChordMember}
            onPress={() => setIsChordMember(!isChordMember)}
          />
        </View>
        <IconButton
          icon="chevron-left"
          label={t('score.keypad.previous')}
          onPress={() => tools.selectAdjacentNote(clef, -1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('score.keypad.next')}
          onPress={() => tools.selectAdjacentNote(clef, 1)}
        />
      </View>
      {tools.isRestMode ? (
        <Button
          variant="tinted"
          isCompact
          label={t('score.keypad.addRest')}
          onPress={() =>
            tools.addNamedNote({ clef, pitch: 'C', isChordMember: false })
          }
        />
      ) : (
        <View style={styles.keypadRow}>
          {PITCHES.map(pitch => (
            <Touchable
              key={pitch}
              feedback="fade"
              aria-label={t('score.keypad.addPitch', { pitch })}
              onPress={() => tools.addNamedNote({ clef, pitch, isChordMember })}
              style={styles.keyTarget}
            >
              <View style={styles.key}>
                <AppText variant="bodyStrong">{pitch}</AppText>
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}
