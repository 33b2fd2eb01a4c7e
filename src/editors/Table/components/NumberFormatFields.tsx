import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import {
  NUMBER_STYLES,
  type NumberFormat,
} from '../../../models/objectTypes/table';
import { ChoiceChips } from './ChoiceChips';

const DECIMAL_COUNTS = [null, 0, 1, 2, 3, 4];

interface NumberFormatFieldsProps {
  format: NumberFormat;
  onChange: (format: NumberFormat) => void;
}

export function NumberFormatFields({
  format,
  onChange,
}: NumberFormatFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ChoiceChips
        isSingleLine
        label={t('table.format.title')}
        options={NUMBER_STYLES.map(style => ({
          value: style,
          label: t(`table.format.styles.${style}`),
        }))}
        value={format.style}
        onChange={style => onChange({ ...format, style })}
      />
      {format.style === 'currency' && (
        <TextField
          label={t('table.format.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
          selectTextOnFocus
          value={format.currency}
          onChangeText={text =>
            onChange({ ...format, currency: text.toUpperCase() })
          }
        />
      )}
      <ChoiceChips
        isSingleLine
        label={t('table.format.decimals')}
        options={DECIMAL_COUNTS.map(value => ({
          value,
          label:
            value === null
              ? t('table.format.automatic')
              : t('common.number', { value }),
        }))}
        value={format.decimalCount}
        onChange={decimalCount => onChange({ ...format, decimalCount })}
      />
    </>
  );
}
