import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getInkStyle } from '../../../cards/inkStyle';
import {
  SegmentedControl,
  Touchable,
  useStyles,
  useTheme,
} from '../../../components';
import { INK_COLORS } from '../../../models/objectTypes/drawing';
import { createStyles } from '../styles/BrushPanel.styles';
import {
  BRUSH_WIDTHS,
  WIDTH_NAMES,
  type BrushSettings,
} from '../viewmodel/useBrushSettings';

function WidthSample({
  width,
  isSelected,
}: {
  width: number;
  isSelected: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={48} height={24}>
      <Path
        d="M8 15C13 6 19 7 24 12S35 18 40 9"
        fill="none"
        stroke={isSelected ? colors.text : colors.textSecondary}
        strokeWidth={width}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function BrushPanel({
  settings: { selectedTool, brush, widthName, changeOptions },
}: {
  settings: BrushSettings;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.panel}>
      <View style={selectedTool === 'eraser' && styles.inactive}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('drawing.color')}
          alwaysBounceHorizontal={false}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.colors}
        >
          {INK_COLORS.map(name => {
            const { color } = getInkStyle({ ...brush, color: name }, theme);
            const isSelected = name === brush.color;
            return (
              <Touchable
                key={name}
                feedback="fade"
                role="radio"
                aria-label={t(`drawing.colors.${name}`)}
                aria-checked={isSelected}
                onPress={() => changeOptions({ color: name })}
                style={styles.colorTarget}
              >
                <View
                  style={[styles.ring, isSelected && { borderColor: color }]}
                >
                  <View style={[styles.swatch, { backgroundColor: color }]} />
                </View>
              </Touchable>
            );
          })}
        </ScrollView>
        <SegmentedControl
          label={t('drawing.width')}
          options={WIDTH_NAMES.map(name => ({
            value: name,
            label: t(`drawing.widths.${name}`),
            content: (
              <WidthSample
                width={BRUSH_WIDTHS.pen[name]}
                isSelected={name === widthName}
              />
            ),
          }))}
          value={widthName}
          onChange={name => changeOptions({ widthName: name })}
          style={styles.widths}
        />
      </View>
    </View>
  );
}
