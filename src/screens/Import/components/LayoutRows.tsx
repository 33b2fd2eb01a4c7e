import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, type SheetOption } from '../../../components';
import { DELIMITERS } from '../../../services/csv/detectDelimiter';
import { NO_HEADER_LINE } from '../../../services/csv/findHeaderLine';
import type { TableChoiceProps } from './TableChoiceProps';

const DELIMITER_NAMES = {
  '\t': 'tab',
  ';': 'semicolon',
  ',': 'comma',
  '|': 'bar',
} as const;

interface ChoiceRowProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string | number>(
  props: ChoiceRowProps<Value>,
): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={props.options.find(({ value }) => value === props.value)?.label}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...props}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function HeaderLineRow({
  table: { preview },
  onChange,
}: TableChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      title={t('fileImport.table.headerRow')}
      options={[
        {
          value: NO_HEADER_LINE,
          label: t('fileImport.table.noHeader'),
          description: t('fileImport.table.noHeaderDetail'),
        },
        ...preview.leadingLines.map(({ line, value }) => ({
          value: line,
          label: t('fileImport.table.line', { line }),
          description: value,
        })),
      ]}
      value={preview.headerLine}
      onChange={headerLine => onChange({ headerLine })}
    />
  );
}

export function DelimiterRow({
  table,
  onChange,
}: TableChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      title={t('fileImport.table.separator')}
      options={DELIMITERS.map(value => ({
        value,
        label: t(`fileImport.table.separators.${DELIMITER_NAMES[value]}`),
      }))}
      value={table.preview.delimiter}
      // Another delimiter gives other columns.
      onChange={delimiter =>
        onChange({
          delimiter,
          headerLine: undefined,
          kinds: {},
          conventions: {},
        })
      }
    />
  );
}
