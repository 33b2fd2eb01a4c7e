import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { IconTile, type IconTileProps } from './IconTile';
import { createStyles } from './styles/SheetHeader.styles';
import { IsInBarContext } from './useMaxFontScale';
import { useStyles } from './useStyles';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  tile?: Omit<IconTileProps, 'size'>;
  action?: ButtonAction;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  tile,
  action,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <IsInBarContext value>
      <View style={styles.handle} />
      <View style={styles.row}>
        {tile && <IconTile {...tile} size="large" />}
        <View style={styles.labels}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action && <Button {...action} variant="text" isCompact />}
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </IsInBarContext>
  );
}
