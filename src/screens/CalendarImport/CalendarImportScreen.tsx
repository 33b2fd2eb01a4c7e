import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  LoadingPlaceholder,
  Screen,
  ScreenHeader,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePermission } from '../../hooks/usePermission';
import { usePlatform } from '../../hooks/usePlatform';
import type { ScreenProps } from '../../navigation/types';
import { ImportForm } from './components/ImportForm';

export function CalendarImportScreen({
  route,
}: ScreenProps<'CalendarImport'>): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { deviceCalendar } = usePlatform();
  const { status, requestPermission, openSettings } =
    usePermission(deviceCalendar);
  const header = (
    <ScreenHeader title={t('calendarImport.title')} onBack={goBack} />
  );

  if (status === 'granted') {
    return (
      <ImportForm header={header} defaultTargetId={route.params?.calendarId} />
    );
  }
  return (
    <Screen header={header}>
      {status === null && <LoadingPlaceholder />}
      {status === 'undetermined' && (
        <EmptyPlaceholder
          icon="calendar-import-outline"
          color="orange"
          title={t('calendarImport.intro.title')}
          message={t('calendarImport.intro.message')}
          action={{
            label: t('calendarImport.intro.allow'),
            onPress: requestPermission,
          }}
        />
      )}
      {status === 'denied' && (
        <EmptyPlaceholder
          icon="calendar-lock-outline"
          color="warning"
          title={t('calendarImport.denied.title')}
          message={t('calendarImport.denied.message')}
          action={{
            label: t('calendarImport.denied.openSettings'),
            onPress: openSettings,
          }}
        />
      )}
    </Screen>
  );
}
