import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getNoteIcon } from '../../../cards/getNoteIcon';
import { IconButton, useStyles } from '../../../components';
import { DURATIONS } from '../../../models/score/notes';
import { createStyles } from '../styles/ScoreEditor.styles';
import type { NoteTools } from '../viewmodel/useNoteTools';

/** Music glyphs fill less of their box than other icons do. */
const GLYPH_SIZE = 30;

const ACCIDENTALS = [
  { name: 'sharp', alter: 1 },
  { name: 'flat', alter: -1 },
  { name: 'natural', alter: 0 },
] as const;

export function NoteToolbars({ tools }: { tools: NoteTools }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { selectedNote, isRestMode } = tools;
  const hasPitch = selectedNote?.isRest === false;

  return (
    <>
      <View role="toolbar" style={styles.editRow}>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.scrollingTools}
        >
          {ACCIDENTALS.map(({ name, alter }) => (
            <IconButton
              key={name}
              size={GLYPH_SIZE}
              icon={`music-accidental-${name}`}
              label={t(`score.${name}`)}
              isSelected={
                hasPitch && alter !== 0 && selectedNote.alter === alter
              }
              disabled={!hasPitch}
              onPress={() => tools.toggleAccidental(alter)}
            />
          ))}
          <IconButton
            size={GLYPH_SIZE}
            icon="music-note-quarter-dotted"
            label={t('score.dot')}
            isSelected={selectedNote?.isDotted}
            disabled={!selectedNote}
            onPress={tools.toggleDot}
          />
          <View style={styles.separator} />
          <IconButton
            icon="arrow-up"
            label={t('score.moveUp')}
            disabled={!hasPitch}
            onPress={() => tools.moveSelectedNote(1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('score.moveDown')}
            disabled={!hasPitch}
            onPress={() => tools.moveSelectedNote(-1)}
          />
          <IconButton
            icon="backspace-outline"
            label={t('score.deleteNote')}
            disabled={!selectedNote}
            onPress={tools.deleteSelectedNote}
          />
        </ScrollView>
      </View>
      <View role="toolbar" style={styles.durationRow}>
        {DURATIONS.map(duration => (
          <IconButton
            key={duration}
            isLabelVisible
            size={GLYPH_SIZE}
            icon={getNoteIcon(duration, isRestMode)}
            label={t(`score.durations.${duration}`)}
            isSelected={duration === tools.duration}
            onPress={() => tools.chooseDuration(duration)}
          />
        ))}
        <IconButton
          isLabelVisible
          size={GLYPH_SIZE}
          icon="music-rest-quarter"
          label={t('score.rest')}
          isSelected={isRestMode}
          onPress={tools.toggleRestMode}
        />
      </View>
    </>
  );
}
