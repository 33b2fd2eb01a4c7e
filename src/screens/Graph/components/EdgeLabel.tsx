import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, useStyles } from '../../../components';
import { getFrameStyle } from '../../../components/viewport';
import { createStyles } from '../styles/GraphCanvas.styles';
import type { EdgeProps } from './EdgeArrow';

export function EdgeLabel({
  line: { from, to, label, labelFrame },
  isSelected,
}: EdgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      role="img"
      aria-label={t('graph.edge', {
        fromTitle: from.title,
        relation: label,
        toTitle: to.title,
      })}
      style={[
        getFrameStyle(labelFrame),
        styles.label,
        isSelected && styles.selectedLabel,
      ]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'primaryStrong' : 'textSecondary'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </View>
  );
}
