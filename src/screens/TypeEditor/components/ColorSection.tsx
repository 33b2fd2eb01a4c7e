import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  SectionHeader,
  Touchable,
  useStyles,
  useTheme,
} from '../../../components';
import { splitIntoChunks } from '../../../models/arrays';
import { TYPE_COLORS, type TypeColor } from '../../../models/records';
import { createStyles } from '../styles/Choices.styles';

/** On a narrow phone the swatches wrap into two equal rows. */
const COLOR_GROUPS = splitIntoChunks(TYPE_COLORS, TYPE_COLORS.length / 2);

interface ColorSectionProps {
  value: TypeColor;
  onChange: (color: TypeColor) => void;
}

export function ColorSection({
  value,
  onChange,
}: ColorSectionProps): ReactElement {
  const { t } = useTranslation();
  const { typeColors } = useTheme();
  const styles = useStyles(createStyles);

  function renderSwatch(color: TypeColor): ReactElement {
    const { base } = typeColors[color];
    const isSelected = color === value;
    return (
      <Touchable
        key={color}
        feedback="fade"
        role="radio"
        aria-label={t(`typeEditor.colors.${color}`)}
        aria-checked={isSelected}
        onPress={() => onChange(color)}
        style={styles.color}
      >
        <View style={[styles.ring, isSelected && { borderColor: base }]}>
          <View style={[styles.swatch, { backgroundColor: base }]}>
            {isSelected && <Icon name="check" size={18} color="onBrand" />}
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SectionHeader label={t('typeEditor.color')} />
      <Card style={styles.colorCard}>
        {COLOR_GROUPS.map(colors => (
          <View key={colors[0]} style={styles.colorGroup}>
            {colors.map(renderSwatch)}
          </View>
        ))}
      </Card>
    </>
  );
}
