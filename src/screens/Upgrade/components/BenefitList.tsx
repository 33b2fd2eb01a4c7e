import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconTile,
  SectionHeader,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/BenefitList.styles';

const BENEFITS = [
  { name: 'universes', icon: 'orbit' },
  { name: 'objects', icon: 'infinity' },
  { name: 'devices', icon: 'cellphone-link' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.list}>
      <SectionHeader label={t('upgrade.benefits.title')} />
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <IconTile icon={icon} color="primary" size="small" />
          <AppText variant="bodyMedium" style={styles.label}>
            {t(`upgrade.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
