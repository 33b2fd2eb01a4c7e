import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { listChords } from '../../models/score/chords';
import { buildMeasures } from '../../models/score/measures';
import { CLEFS, type ScoreBody } from '../../models/score/notes';
import { getKeyTonics } from '../../models/score/pitches';
import { joinDetails } from '../joinDetails';
import { PreviewContent, PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { StaffThumbnail } from './StaffThumbnail';

export function ScorePreview({
  object: { body },
}: PreviewProps<ScoreBody>): ReactElement {
  const { t } = useTranslation();
  const clef = CLEFS.find(candidate =>
    body.notes.some(note => note.clef === candidate),
  );

  if (clef === undefined) {
    return <PreviewPlaceholder message={t('score.barCount', { count: 0 })} />;
  }
  return (
    <PreviewContent>
      <StaffThumbnail clef={clef} chords={listChords(body, clef)} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {joinDetails([
          t('score.keyName', getKeyTonics(body.keySignature)),
          body.timeSignature,
          t('score.barCount', { count: buildMeasures(body).length }),
        ])}
      </AppText>
    </PreviewContent>
  );
}
