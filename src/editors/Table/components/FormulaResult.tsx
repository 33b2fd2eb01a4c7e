import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, getErrorMessage, useStyles } from '../../../components';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { useCellReader } from '../../../hooks/useCellReader';
import type {
  RowContent,
  TableColumn,
} from '../../../models/objectTypes/table';
import { InvalidFormulaError } from '../../../services/formulas/formulaErrors';
import { isErrorValue } from '../../../services/formulas/values';
import { parseColumnFormulas } from '../../../services/tables/CellReader';
import { createStyles } from '../styles/Controls.styles';

const EMPTY_ROW: RowContent = { title: '', fields: {} };

export interface FormulaResultProps {
  draft: TableColumn;
  columns: readonly TableColumn[];
  /** The row that the result is shown for. */
  row: RowContent | undefined;
}

export function FormulaResult({
  draft,
  columns,
  row = EMPTY_ROW,
}: FormulaResultProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatCell = useCellFormatter();
  const draftColumns = [draft, ...columns.filter(({ id }) => id !== draft.id)];
  const result = useCellReader(draftColumns).readCell(row, draft.id);

  if (draft.formula.trim() === '') {
    return (
      <View style={styles.result}>
        <AppText variant="caption" color="textSecondary">
          {t('table.formula.hint')}
        </AppText>
      </View>
    );
  }
  if (isErrorValue(result)) {
    const formula = parseColumnFormulas(draftColumns).get(draft.id);
    return (
      <View aria-live="polite" style={[styles.result, styles.invalidResult]}>
        <AppText variant="secondary" color="error" style={styles.fill}>
          {formula instanceof InvalidFormulaError
            ? getErrorMessage(formula)
            : t(`table.formula.explanations.${result.error}`)}
        </AppText>
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.result}>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        style={styles.fill}
      >
        {t('table.formula.result', {
          title: row.title || t('objects.untitled'),
        })}
      </AppText>
      <AppText
        variant="secondaryStrong"
        numberOfLines={2}
        style={styles.shrink}
      >
        {formatCell(result, draft) || t('fields.empty')}
      </AppText>
    </View>
  );
}
