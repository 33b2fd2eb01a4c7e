import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Notice, Radio, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { CellReadings } from '../../../services/csv/CellReadings';
import type { CsvColumn, CsvQuestion } from '../../../services/csv/CsvTable';
import { isTwoDigitTriple } from '../../../services/csv/readDateCell';
import { createStyles } from '../styles/TableCard.styles';
import type { TableChoiceProps } from './TableChoiceProps';

interface ColumnQuestionProps extends TableChoiceProps {
  column: CsvColumn;
  question: CsvQuestion;
}

export function ColumnQuestion({
  table,
  column: { sourceIndex, label },
  question,
  onChange,
}: ColumnQuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatNumber } = useFormatters();
  const { conventions, kinds } = table.choices;
  const answer = question.readings.find(
    ({ convention }) => convention === conventions?.[sourceIndex],
  );
  const title = t(`fileImport.questions.${question.kind}.title`, {
    value: question.value,
  });

  /** Avoids the marks and the order that made the cell ambiguous. */
  function describeReading({ convention, value }: CellReadings[number]): {
    title: string;
    subtitle: string;
  } {
    if (convention !== 'decimalPoint' && convention !== 'decimalComma') {
      return {
        title: formatDate(value, {
          day: 'numeric',
          month: 'long',
          year: 'numeric',
        }),
        subtitle: t(`fileImport.questions.${convention}`),
      };
    }
    const roundedValue = formatNumber(value, {
      useGrouping: false,
      maximumFractionDigits: 1,
    });
    return Math.abs(value) >= 1000
      ? { title: roundedValue, subtitle: t('fileImport.questions.thousands') }
      : {
          title: t('fileImport.questions.approximately', {
            value: roundedValue,
          }),
          subtitle: t('fileImport.questions.decimals'),
        };
  }

  return (
    <View role="radiogroup" aria-label={title}>
      <Notice
        tone={answer === undefined ? 'warning' : 'success'}
        title={title}
        message={t('fileImport.questions.source', {
          line: question.line,
          label,
        })}
        style={styles.question}
      />
      {question.readings.map(reading => (
        <ListRow
          key={reading.convention}
          {...describeReading(reading)}
          role="radio"
          aria-checked={reading === answer}
          indicator={<Radio isChecked={reading === answer} />}
          onPress={() =>
            onChange({
              conventions: {
                ...conventions,
                [sourceIndex]: reading.convention,
              },
            })
          }
        />
      ))}
      {isTwoDigitTriple(question.value) && (
        <ListRow
          title={t('fileImport.questions.notDate')}
          subtitle={t('fileImport.questions.notDateDetail')}
          role="radio"
          // A text column has no question, so this row is never shown checked.
          aria-checked={false}
          indicator={<Radio isChecked={false} />}
          onPress={() =>
            onChange({ kinds: { ...kinds, [sourceIndex]: 'text' } })
          }
        />
      )}
    </View>
  );
}
