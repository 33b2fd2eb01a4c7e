import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { Icon, IconTile, ListRow, Pill, RowGroup } from '../../../components';
import { listOpenQuestions } from '../../../services/import/planSummary';
import { ColumnQuestion } from './ColumnQuestion';
import { DelimiterRow, HeaderLineRow } from './LayoutRows';
import { PreviewGrid } from './PreviewGrid';
import type { TableChoiceProps } from './TableChoiceProps';

interface TableCardProps extends TableChoiceProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function TableCard({
  isExpanded,
  onToggle,
  ...props
}: TableCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, preview, notionTitleIndex } = props.table;
  const questionCount = listOpenQuestions(props.table).length;
  const hasLayoutRows = isExpanded && notionTitleIndex === null;

  return (
    <RowGroup inset="none">
      <ListRow
        leading={<IconTile icon="table" color="blue" />}
        title={title}
        subtitle={joinDetails([
          t('table.rowCount', { count: preview.rowCount }),
          t('fileImport.table.columnCount', { count: preview.columns.length }),
        ])}
        trailing={
          !isExpanded &&
          questionCount > 0 && (
            <Pill
              tone="warning"
              label={t('fileImport.questions.count', { count: questionCount })}
            />
          )
        }
        indicator={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="textSecondary"
          />
        }
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded &&
        preview.columns.map(
          column =>
            column.question && (
              <ColumnQuestion
                key={column.sourceIndex}
                {...props}
                column={column}
                question={column.question}
              />
            ),
        )}
      {isExpanded && <PreviewGrid {...props} />}
      {hasLayoutRows && <HeaderLineRow {...props} />}
      {hasLayoutRows && <DelimiterRow {...props} />}
    </RowGroup>
  );
}
