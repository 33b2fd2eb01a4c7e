import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  HeroHeading,
  Notice,
  OperationProgress,
  SectionHeader,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/ImportScreen.styles';
import { describeContents } from '../viewmodel/describeContents';
import type { ImportViewModel } from '../viewmodel/useImportViewModel';
import { DestinationSection } from './DestinationSection';
import { DiagnosticList } from './DiagnosticList';
import { ImportCounts } from './ImportCounts';
import { ImportIntro } from './ImportIntro';
import { TableCard } from './TableCard';

export function ImportContent({
  viewModel,
}: {
  viewModel: ImportViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { step, progress, tableChoices, destinationForm, changeAction } =
    viewModel;

  if (progress !== null) {
    return (
      <View style={styles.progress}>
        <Card>
          <OperationProgress {...progress} />
        </Card>
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {t('fileImport.progressHint')}
        </AppText>
      </View>
    );
  }

  if (step.name === 'intro') {
    return <ImportIntro />;
  }

  const { plan } = step;
  const { count, contents } = describeContents(plan, t);
  if (step.name === 'result') {
    return (
      <DiagnosticList plan={plan}>
        <HeroHeading
          icon="check"
          color="success"
          title={t('fileImport.finished')}
          message={t('fileImport.result', {
            count,
            contents,
            name: step.universe.name,
          })}
        />
        <ImportCounts plan={plan} />
      </DiagnosticList>
    );
  }

  if (count === 0) {
    return (
      <DiagnosticList plan={plan}>
        <Notice
          tone="warning"
          title={t('fileImport.nothingFound.title')}
          message={t('fileImport.nothingFound.message')}
          style={styles.spaced}
        />
      </DiagnosticList>
    );
  }

  const isSingleTable = count === 1 && plan.tables.length === 1;
  return (
    <DiagnosticList plan={plan}>
      <SectionHeader label={t('fileImport.found')} action={changeAction} />
      {!isSingleTable && <ImportCounts plan={plan} />}
      {plan.tables.map((table, index) => (
        <View key={index} style={!isSingleTable && styles.nextGroup}>
          <TableCard
            table={table}
            isExpanded={index === tableChoices.expandedIndex}
            onToggle={() => tableChoices.toggleTable(index)}
            onChange={changes => tableChoices.changeChoices(table, changes)}
          />
        </View>
      ))}
      <DestinationSection form={destinationForm} />
    </DiagnosticList>
  );
}
