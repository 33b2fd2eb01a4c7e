import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AssetImage } from '../../../cards/images/AssetImage';
import { AppText, Icon, Pill, useStyles } from '../../../components';
import {
  isImageValue,
  isLinkValue,
  matchesFieldKind,
} from '../../../models/fields';
import {
  TITLE_COLUMN_ID,
  type TableColumn,
} from '../../../models/objectTypes/table';
import { createExcerpt } from '../../../models/text';
import {
  isErrorValue,
  type CellValue,
} from '../../../services/formulas/values';
import type { ColorName, Tone } from '../../../theme';
import { createStyles } from '../styles/Grid.styles';

/** An option's position chooses its colour. */
const OPTION_TONES: Tone[] = [
  'neutral',
  'warning',
  'success',
  'error',
  'primary',
];

interface CellContentProps {
  column: TableColumn;
  value: CellValue;
  text: string;
  isHighlighted: boolean;
}

function getTextColor({
  column: { kind, options },
  value,
  isHighlighted,
}: CellContentProps): ColorName {
  if (isErrorValue(value)) {
    return 'error';
  }
  if (isHighlighted || isLinkValue(value)) {
    return 'primaryStrong';
  }
  return kind === 'formula' || matchesFieldKind({ kind, options }, value)
    ? 'text'
    : 'warning';
}

export function CellContent(props: CellContentProps): ReactElement {
  const { column, value, text } = props;
  const styles = useStyles(createStyles);
  const firstValue = Array.isArray(value) ? value[0] : value;
  const optionIndex =
    column.kind === 'select'
      ? column.options.findIndex(option => option === firstValue)
      : -1;

  if (!isErrorValue(value) && isImageValue(value)) {
    return (
      <AssetImage
        isThumbnail
        assetKey={value.assetKey}
        style={styles.thumbnail}
      />
    );
  }
  if (optionIndex !== -1) {
    return (
      <Pill
        label={text}
        tone={OPTION_TONES[optionIndex % OPTION_TONES.length]}
      />
    );
  }
  if (
    typeof value === 'boolean' ||
    (column.kind === 'bool' && value === null)
  ) {
    return (
      <View style={styles.checkbox}>
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={20}
          color={value ? 'primary' : 'controlOutline'}
        />
      </View>
    );
  }
  return (
    <AppText
      variant={column.id === TITLE_COLUMN_ID ? 'secondaryMedium' : 'secondary'}
      color={getTextColor(props)}
      numberOfLines={1}
      style={[styles.text, typeof value === 'number' && styles.number]}
    >
      {createExcerpt(text)}
    </AppText>
  );
}
