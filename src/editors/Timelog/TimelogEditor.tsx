import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionHeader, useStyles } from '../../components';
import { formatDuration } from '../../i18n/formatDuration';
import type { TimelogBody } from '../../models/objectTypes/timelog';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { SessionList } from './components/SessionList';
import { SessionSheet } from './components/SessionSheet';
import { TimerCard } from './components/TimerCard';
import { TotalsCard } from './components/TotalsCard';
import { createStyles } from './styles/TimelogEditor.styles';
import { useTimelogViewModel } from './viewmodel/useTimelogViewModel';

export function TimelogEditor(props: EditorProps<TimelogBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useTimelogViewModel(props);
  const { now, selection, totals, form, isEmpty } = viewModel;

  return (
    <DocumentLayout {...props}>
      <View>
        <TimerCard
          runningSince={viewModel.runningSince}
          onStart={viewModel.startTimer}
          onStop={viewModel.stopTimer}
        />
        {!isEmpty && (
          <>
            <SectionHeader
              label={t('timelog.totals')}
              detail={t('timelog.allTime', {
                duration: formatDuration(viewModel.totalDurationMs),
              })}
            />
            <TotalsCard selection={selection} totals={totals} now={now} />
          </>
        )}
        <SectionHeader
          label={t('timelog.sessions')}
          trailing={
            <Button
              isCompact
              variant="text"
              icon="plus"
              label={t('common.add')}
              aria-label={t('timelog.addSession')}
              onPress={viewModel.addSession}
              style={styles.addButton}
            />
          }
        />
        <SessionList
          key={selection.period.firstDay}
          sessions={totals.sessions}
          now={now}
          emptyMessage={t(isEmpty ? 'timelog.empty' : 'timelog.emptyPeriod')}
          onEdit={form.editItem}
        />
        <SessionSheet form={form} />
      </View>
    </DocumentLayout>
  );
}
