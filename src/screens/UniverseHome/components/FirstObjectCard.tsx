import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  useStyles,
} from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { BuiltInTypeId } from '../../../models/objectTypes';
import { createStyles } from '../styles/FirstObjectCard.styles';

const SUGGESTED_TYPE_IDS: BuiltInTypeId[] = ['note', 'task', 'checklist'];

interface FirstObjectCardProps {
  onSelectType: (typeId: string) => void;
}

export function FirstObjectCard({
  onSelectType,
}: FirstObjectCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { getType } = useObjectTypes();

  return (
    <>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('universes.home.empty.title')}
        </AppText>
        <AppText color="textSecondary">
          {t('universes.home.empty.message')}
        </AppText>
      </View>
      <RowGroup>
        {SUGGESTED_TYPE_IDS.map(getType).map(type => (
          <ListRow
            key={type.id}
            leading={<IconTile icon={type.icon} color={type.color} />}
            title={type.createLabel}
            subtitle={type.description}
            indicator={<Icon name="plus" color="primaryStrong" />}
            onPress={() => onSelectType(type.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
