import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RunningLabel } from '../../../cards/timer/RunningLabel';
import { useObjectSummary } from '../../../cards/useObjectSummary';
import {
  AppText,
  Card,
  CardGrid,
  IconTile,
  SectionHeader,
  useStyles,
} from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { ObjectHeader } from '../../../models/records';
import { createStyles } from '../styles/PinnedSection.styles';

const MIN_CARD_WIDTH = 156;

interface PinnedCardProps {
  object: ObjectHeader;
  onPress: () => void;
}

function PinnedCard({ object, onPress }: PinnedCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const type = useObjectTypes().getType(object.typeId);
  const summary = useObjectSummary(object);
  const { runningSince } = object.summary;

  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={type.icon} color={type.color} />
      <View style={styles.labels}>
        <AppText variant="secondaryStrong" numberOfLines={2}>
          {object.title || t('objects.untitled')}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {runningSince === undefined ? (
            summary || type.name
          ) : (
            <RunningLabel startTime={runningSince} />
          )}
        </AppText>
      </View>
    </Card>
  );
}

interface PinnedSectionProps {
  objects: readonly ObjectHeader[];
  onOpenObject: (objectId: string) => void;
}

export function PinnedSection({
  objects,
  onOpenObject,
}: PinnedSectionProps): ReactElement | null {
  const { t } = useTranslation();

  if (objects.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader label={t('universes.home.pinned')} />
      <CardGrid minCardWidth={MIN_CARD_WIDTH}>
        {objects.map(object => (
          <PinnedCard
            key={object.id}
            object={object}
            onPress={() => onOpenObject(object.id)}
          />
        ))}
      </CardGrid>
    </>
  );
}
