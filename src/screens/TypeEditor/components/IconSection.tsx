import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  BottomSheet,
  Card,
  SectionHeader,
  useStyles,
  useTheme,
  type IconName,
} from '../../../components';
import { createStyles } from '../styles/Choices.styles';
import { SUGGESTED_ICONS } from '../viewmodel/iconNames';
import { IconChoice } from './IconChoice';
import { IconGrid } from './IconGrid';

interface IconSectionProps {
  value: IconName;
  onChange: (icon: IconName) => void;
}

function listQuickIcons(selectedIcon: IconName, count: number): IconName[] {
  const icons = SUGGESTED_ICONS.slice(0, count);
  return icons.includes(selectedIcon)
    ? icons
    : [selectedIcon, ...icons.slice(0, -1)];
}

export function IconSection({
  value,
  onChange,
}: IconSectionProps): ReactElement {
  const { t } = useTranslation();
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pageWidth = Math.min(
    useWindowDimensions().width,
    sizes.maxContentWidth,
  );
  const columnCount = Math.floor(
    (pageWidth - 2 * spacing.gutter) / sizes.control,
  );

  function pickIcon(icon: IconName): void {
    setIsPickerVisible(false);
    onChange(icon);
  }

  return (
    <>
      <SectionHeader
        label={t('typeEditor.icon')}
        action={{
          label: t('typeEditor.allIcons'),
          onPress: () => setIsPickerVisible(true),
        }}
      />
      <Card style={styles.iconCard}>
        {listQuickIcons(value, columnCount).map(icon => (
          <IconChoice
            key={icon}
            icon={icon}
            isSelected={icon === value}
            onSelect={onChange}
          />
        ))}
      </Card>
      <BottomSheet
        isVisible={isPickerVisible}
        isTall
        isScrollable={false}
        title={t('typeEditor.allIcons')}
        onClose={() => setIsPickerVisible(false)}
      >
        <IconGrid value={value} columnCount={columnCount} onSelect={pickIcon} />
      </BottomSheet>
    </>
  );
}
