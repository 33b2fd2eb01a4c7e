import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, useStyles } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { ObjectHeader } from '../../../models/records';
import { createStyles } from '../styles/MemberChip.styles';

interface MemberChipProps {
  member: ObjectHeader;
  /** False shows the type's name, for a card that already shows the title. */
  hasTitle: boolean;
}

export function MemberChip({
  member,
  hasTitle,
}: MemberChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const type = useObjectTypes().getType(member.typeId);
  const title = member.title || t('objects.untitled');

  return (
    <Touchable
      feedback="fade"
      aria-label={t('timeline.openObject', { title })}
      onPress={() => openScreen('ObjectEditor', { objectId: member.id })}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name={type.icon} size={16} color={type.color} />
        <AppText variant="captionMedium" numberOfLines={1} style={styles.label}>
          {hasTitle ? title : type.name}
        </AppText>
      </View>
    </Touchable>
  );
}
