import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { IconButton, type IconAction } from './IconButton';
import { IconTile, type IconTileProps } from './IconTile';
import { createStyles } from './styles/ScreenHeader.styles';
import { TopBar } from './TopBar';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  tile?: Omit<IconTileProps, 'size'>;
  /** At most two fit beside the title. */
  actions?: readonly IconAction[];
  onBack: () => void;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  hasBorder?: boolean;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  tile,
  actions = [],
  onBack,
  isModal,
  hasBorder = true,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <TopBar
      statusBarStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      style={[styles.bar, hasBorder && styles.bordered]}
    >
      <View style={styles.row}>
        {isModal ? (
          <IconButton icon="close" label={t('common.close')} onPress={onBack} />
        ) : (
          <IconButton
            icon="chevron-left"
            size={28}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.identity}>
          {tile && <IconTile {...tile} size="small" />}
          <View style={styles.labels}>
            {title ? (
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {title}
              </AppText>
            ) : null}
            {subtitle ? (
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </View>
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </TopBar>
  );
}
