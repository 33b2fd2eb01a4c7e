import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { TypeTile } from '../../../cards/TypeTile';
import {
  AppText,
  Button,
  Card,
  IconButton,
  useStyles,
} from '../../../components';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { TitledNode } from '../../../services/graph/nodeGeometry';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { createStyles } from '../styles/GraphScreen.styles';

interface SelectionCardProps {
  node: TitledNode;
  onOpen: (objectId: string) => void;
  onCenter: (objectId: string) => void;
}

export function SelectionCard({
  node,
  onOpen,
  onCenter,
}: SelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsWindowNarrow();
  const { object, universeName, relationCounts } = node;
  const typeName = useObjectTypes().getType(object.typeId).name;

  return (
    <Card style={styles.card}>
      {!isNarrow && <TypeTile typeId={object.typeId} size="large" />}
      <View
        aria-live="polite"
        style={[styles.cardText, !isNarrow && styles.afterTile]}
      >
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={2}
        >
          {node.title}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="textSecondary"
          numberOfLines={1}
        >
          {joinDetails([
            universeName
              ? t('graph.typeInUniverse', { typeName, universeName })
              : typeName,
            t('graph.linkCount', {
              count: relationCounts.outgoing + relationCounts.incoming,
            }),
          ])}
        </AppText>
      </View>
      {node.parentId !== null && (
        <IconButton
          icon="image-filter-center-focus"
          color="primaryStrong"
          label={t('graph.center')}
          onPress={() => onCenter(node.id)}
        />
      )}
      <Button
        variant="tinted"
        isCompact
        label={t('graph.open')}
        onPress={() => onOpen(node.id)}
      />
    </Card>
  );
}
