import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  OperationProgress,
  QueryBoundary,
  Screen,
  SectionHeader,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/CalendarImportScreen.styles';
import { useCalendarImportViewModel } from '../viewmodel/useCalendarImportViewModel';
import { LastChanges } from './LastChanges';
import { OutcomeNotice } from './OutcomeNotice';
import { SourceList } from './SourceList';
import { TargetPicker } from './TargetPicker';

interface ImportFormProps {
  header: ReactElement;
  defaultTargetId?: string;
}

export function ImportForm({
  header,
  defaultTargetId,
}: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useCalendarImportViewModel(defaultTargetId);
  const { progress } = viewModel;
  const footer = progress ? (
    <OperationProgress {...progress} label={progress.title} />
  ) : (
    <Button
      label={t('calendarImport.run')}
      disabled={!viewModel.canImport}
      isLoading={viewModel.isImporting}
      onPress={viewModel.runImport}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      <OutcomeNotice />
      <LastChanges />
      <SectionHeader label={t('calendarImport.sources')} />
      <QueryBoundary query={viewModel.deviceCalendars}>
        {deviceCalendars => (
          <SourceList
            deviceCalendars={deviceCalendars}
            sourceCalendars={viewModel.sourceCalendars}
            onSelect={viewModel.selectSource}
          />
        )}
      </QueryBoundary>
      <SectionHeader label={t('calendarImport.target')} />
      <TargetPicker
        target={viewModel.target}
        onSelect={viewModel.selectTarget}
        onCreate={viewModel.createTarget}
      />
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {t('calendarImport.explanation')}
      </AppText>
    </Screen>
  );
}
