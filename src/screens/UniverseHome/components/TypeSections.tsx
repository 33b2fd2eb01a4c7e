import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  CardGrid,
  Icon,
  SectionHeader,
  Switch,
  Touchable,
  useStyles,
} from '../../../components';
import type { ObjectTypeInfo } from '../../../hooks/useObjectTypes';
import type { UniverseSummary } from '../../../models/universes';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { createStyles } from '../styles/TypeSections.styles';
import { useVisibleTypes } from '../viewmodel/useVisibleTypes';
import { TypeCountCard } from './TypeCountCard';

const MIN_CARD_WIDTH = 104;

interface TypeSectionsProps {
  universe: UniverseSummary;
  onOpenType: (typeId: string) => void;
  onNewType: () => void;
  onHideUnusedChange: (hideUnusedTypes: boolean) => void;
}

export function TypeSections({
  universe,
  onOpenType,
  onNewType,
  onHideUnusedChange,
}: TypeSectionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { builtInTypes, customTypes } = useVisibleTypes(universe);

  function renderType(type: ObjectTypeInfo): ReactElement {
    return (
      <TypeCountCard
        key={type.id}
        type={type}
        count={universe.typeCounts[type.id] ?? 0}
        onPress={() => onOpenType(type.id)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        label={t('universes.home.types')}
        trailing={
          <>
            <AppText
              aria-hidden
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('universes.home.hideUnusedTypes')}
            </AppText>
            <Switch
              label={t('universes.home.hideUnusedTypes')}
              isChecked={universe.hideUnusedTypes}
              onChange={onHideUnusedChange}
            />
          </>
        }
      />
      {builtInTypes.length === 0 ? (
        <Card>
          <AppText variant="secondary" color="textSecondary">
            {t('universes.home.allTypesHidden')}
          </AppText>
        </Card>
      ) : (
        <CardGrid minCardWidth={MIN_CARD_WIDTH}>
          {builtInTypes.map(renderType)}
        </CardGrid>
      )}
      <SectionHeader label={t('universes.home.customTypes')} />
      <CardGrid minCardWidth={MIN_CARD_WIDTH}>
        {customTypes.map(renderType)}
        <Touchable
          aria-label={t('universes.home.newType')}
          onPress={onNewType}
          style={styles.newType}
        >
          <Icon name="plus" size={18} color="primaryStrong" />
          <AppText variant="secondaryStrong" color="primaryStrong">
            {t('universes.home.newType')}
          </AppText>
        </Touchable>
      </CardGrid>
    </>
  );
}
