import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ProgressBar, useStyles } from '../../components';
import {
  getProgress,
  listOrderedItems,
  type ChecklistBody,
} from '../../models/objectTypes/checklist';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';
import { createStyles } from './styles/Preview.styles';

export function ChecklistPreview({
  object: { body },
}: PreviewProps<ChecklistBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { itemCount, doneCount } = getProgress(body);
  // Few lines fit, so open items come first.
  const items = listOrderedItems(body)
    .filter(item => item.text !== '')
    .sort((a, b) => Number(a.done) - Number(b.done));

  if (itemCount === 0) {
    return <PreviewPlaceholder message={t('cards.noItems')} />;
  }
  return (
    <PreviewContent>
      <View style={styles.line}>
        <View style={styles.fill}>
          <ProgressBar
            label={t('checklist.progress')}
            value={doneCount}
            max={itemCount}
          />
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('common.progress', {
            completedCount: doneCount,
            totalCount: itemCount,
          })}
        </AppText>
      </View>
      {items.slice(0, MAX_PREVIEW_LINES).map(({ id, text, done }) => (
        <PreviewLine
          key={id}
          label={text}
          isDone={done}
          leading={
            <Icon
              name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={16}
              color={done ? 'primary' : 'controlOutline'}
            />
          }
        />
      ))}
    </PreviewContent>
  );
}
