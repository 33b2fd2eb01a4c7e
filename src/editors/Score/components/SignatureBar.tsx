import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconButton, OptionSheet, useStyles } from '../../../components';
import { parseTimeSignature } from '../../../models/score/durations';
import { TIME_SIGNATURES, type ScoreBody } from '../../../models/score/notes';
import { getKeyTonics } from '../../../models/score/pitches';
import { useModalState } from '../../shared/useModalState';
import { createStyles } from '../styles/ScoreEditor.styles';
import type { ScoreViewModel } from '../viewmodel/useScoreViewModel';

/** The most common keys come first. */
const KEY_SIGNATURES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7];

interface SignatureBarProps {
  body: ScoreBody;
  viewModel: ScoreViewModel;
}

function describeTimeSignature(
  timeSignature: (typeof TIME_SIGNATURES)[number],
  t: TFunction,
): string {
  const { beatCount, beatUnit } = parseTimeSignature(timeSignature);
  return t(`score.beatsPerBar.unit${beatUnit as 2 | 4 | 8}`, { beatCount });
}

export function SignatureBar({
  body,
  viewModel: { isKeypadVisible, toggleKeypad, setSignature },
}: SignatureBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openModal, getModalProps } = useModalState<'key' | 'time'>();

  return (
    <View style={styles.signatureBar}>
      <View style={styles.chips}>
        <Chip
          label={t('score.keyName', getKeyTonics(body.keySignature))}
          onPress={() => openModal('key')}
        />
        <Chip
          label={t('score.timeName', { timeSignature: body.timeSignature })}
          onPress={() => openModal('time')}
        />
      </View>
      <IconButton
        icon="piano"
        label={t('score.keypad.toggle')}
        isSelected={isKeypadVisible}
        onPress={toggleKeypad}
      />
      <OptionSheet
        {...getModalProps('key')}
        title={t('score.keySignature')}
        options={KEY_SIGNATURES.map(value => ({
          value,
          label: t('score.keyPair', getKeyTonics(value)),
          description: t(value < 0 ? 'score.flatCount' : 'score.sharpCount', {
            count: Math.abs(value),
          }),
        }))}
        value={body.keySignature}
        onChange={keySignature => setSignature({ keySignature })}
      />
      <OptionSheet
        {...getModalProps('time')}
        title={t('score.timeSignature')}
        options={TIME_SIGNATURES.map(value => ({
          value,
          label: value,
          description: describeTimeSignature(value, t),
        }))}
        value={body.timeSignature}
        onChange={timeSignature => setSignature({ timeSignature })}
      />
    </View>
  );
}
