import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { TypeTile } from '../../../cards/TypeTile';
import { useObjectSummary } from '../../../cards/useObjectSummary';
import {
  AppText,
  HighlightedText,
  Touchable,
  useStyles,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { SearchResult } from '../../../models/search';
import { createStyles } from '../styles/TextResultRow.styles';
import { SnippetText } from './SnippetText';

interface TextResultRowProps {
  result: SearchResult;
  universeName: string | undefined;
  onPress: () => void;
}

export function TextResultRow({
  result: { object, titleRanges, snippet },
  universeName,
  onPress,
}: TextResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatRelativeDay } = useFormatters();
  const type = useObjectTypes().getType(object.typeId);
  const summary = useObjectSummary(object);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <TypeTile typeId={object.typeId} />
      <View style={styles.labels}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          <HighlightedText
            text={object.title || t('objects.untitled')}
            ranges={titleRanges}
          />
        </AppText>
        {(snippet !== null || summary !== '') && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {snippet ? (
              <SnippetText snippet={snippet} object={object} />
            ) : (
              summary
            )}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([
            type.name,
            universeName,
            formatRelativeDay(object.updatedAt),
          ])}
        </AppText>
      </View>
    </Touchable>
  );
}
