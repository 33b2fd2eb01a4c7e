import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getShapeColors } from '../../../cards/shapeColors';
import {
  Icon,
  SectionHeader,
  SegmentedControl,
  Touchable,
  useStyles,
  useTheme,
} from '../../../components';
import {
  EDGE_ARROWHEADS,
  EDGE_LINES,
  SHAPE_BORDERS,
  SHAPE_FILLS,
  TEXT_SIZES,
  type ShapeStyle,
} from '../../../models/objectTypes/diagram';
import { createStyles } from '../styles/DiagramSheets.styles';
import type { EdgeStyle } from '../viewmodel/useDiagramEdits';

interface StyleFormProps<Style> {
  style: Style;
  onChange: (changes: Partial<Style>) => void;
}

interface ChoiceSectionProps<Value> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceSection<Value extends string>({
  values,
  getLabel,
  ...controlProps
}: ChoiceSectionProps<Value>): ReactElement {
  return (
    <>
      <SectionHeader label={controlProps.label} />
      <SegmentedControl
        {...controlProps}
        options={values.map(value => ({ value, label: getLabel(value) }))}
      />
    </>
  );
}

function FillSwatches({
  style,
  onChange,
}: StyleFormProps<ShapeStyle>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View
      role="radiogroup"
      aria-label={t('diagram.fill')}
      style={styles.buttonRow}
    >
      {SHAPE_FILLS.map(fill => {
        const isSelected = fill === style.fill;
        const { tint, border } = getShapeColors(
          { kind: 'rectangle', style: { ...style, fill, border: 'solid' } },
          theme,
        );
        return (
          <Touchable
            key={fill}
            feedback="fade"
            role="radio"
            aria-label={t(
              fill === 'none' ? 'diagram.noFill' : `typeEditor.colors.${fill}`,
            )}
            aria-checked={isSelected}
            onPress={() => onChange({ fill })}
            style={styles.swatchTarget}
          >
            <View
              style={[
                styles.swatch,
                isSelected && styles.selectedSwatch,
                { backgroundColor: tint, borderColor: border },
              ]}
            >
              {isSelected && <Icon name="check" size={18} color="text" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ShapeStyleForm({
  style,
  onChange,
}: StyleFormProps<ShapeStyle>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.sections}>
      <SectionHeader label={t('diagram.fill')} />
      <FillSwatches style={style} onChange={onChange} />
      <ChoiceSection
        label={t('diagram.border')}
        values={SHAPE_BORDERS}
        getLabel={border => t(`diagram.lines.${border}`)}
        value={style.border}
        onChange={border => onChange({ border })}
      />
      <ChoiceSection
        label={t('diagram.textSize')}
        values={TEXT_SIZES}
        getLabel={textSize => t(`diagram.textSizes.${textSize}`)}
        value={style.textSize}
        onChange={textSize => onChange({ textSize })}
      />
    </View>
  );
}

export function ConnectorStyleForm({
  style,
  onChange,
}: StyleFormProps<EdgeStyle>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.sections}>
      <ChoiceSection
        label={t('diagram.line')}
        values={EDGE_LINES}
        getLabel={line => t(`diagram.lines.${line}`)}
        value={style.line}
        onChange={line => onChange({ line })}
      />
      <ChoiceSection
        label={t('diagram.arrowhead')}
        values={EDGE_ARROWHEADS}
        getLabel={arrowheads => t(`diagram.arrowheads.${arrowheads}`)}
        value={style.arrowheads}
        onChange={arrowheads => onChange({ arrowheads })}
      />
    </View>
  );
}
