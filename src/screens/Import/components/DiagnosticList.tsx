import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Pill,
  RowGroupItem,
  SectionHeader,
  useStyles,
} from '../../../components';
import type { ImportPlan } from '../../../services/import/ImportPlan';
import { listWarnings } from '../../../services/import/planSummary';
import { createStyles } from '../styles/ImportScreen.styles';
import {
  buildDiagnosticRows,
  type DiagnosticRow,
} from '../viewmodel/diagnosticRows';

interface DiagnosticListProps {
  plan: ImportPlan;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

function DiagnosticListItem({ row }: { row: DiagnosticRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  switch (row.kind) {
    case 'section':
      return <SectionHeader label={row.label} />;
    case 'reason':
      return (
        <View style={!row.isFirstGroup && styles.nextGroup}>
          <RowGroupItem isFirst isLast={false}>
            <View accessible style={styles.reason}>
              <AppText variant="secondaryMedium" style={styles.reasonText}>
                {t(
                  row.diagnostic.messageKey,
                  row.diagnostic.messageValues ?? {},
                )}
              </AppText>
              {row.occurrenceCount > 1 && (
                <Pill
                  label={t('common.number', { value: row.occurrenceCount })}
                />
              )}
            </View>
          </RowGroupItem>
        </View>
      );
    case 'file':
      return (
        <RowGroupItem isFirst={false} isLast={row.isLast} inset="text">
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.path}
          >
            {row.location}
          </AppText>
        </RowGroupItem>
      );
  }
}

/** Lists the plan's warnings and skipped files under their reasons. */
export function DiagnosticList({
  plan,
  children,
}: DiagnosticListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const rows = useMemo(
    () => [
      ...buildDiagnosticRows(t('fileImport.warningsTitle'), listWarnings(plan)),
      ...buildDiagnosticRows(t('fileImport.skipped'), plan.skippedFiles),
    ],
    [plan, t],
  );

  return (
    <FlashList
      data={rows}
      getItemType={row => row.kind}
      renderItem={({ item }) => <DiagnosticListItem row={item} />}
      ListHeaderComponent={<View>{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
