import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useOperationRunner } from '../../../hooks/useOperationRunner';
import { usePreference } from '../../../hooks/usePreference';
import { useServices } from '../../../hooks/useServices';
import {
  calendarImportPreference,
  type SourceCalendar,
} from '../../../models/calendarImport';
import type { ActiveOperation } from '../../../models/operations';
import type { ObjectHeader } from '../../../models/records';
import type { DeviceCalendarInfo } from '../../../platform/DeviceCalendar';
import { useListLiveHeadersQuery } from '../../../store/objectsApi';
import { useDeviceCalendars } from './useDeviceCalendars';

interface CalendarImportViewModel {
  deviceCalendars: QueryResult<DeviceCalendarInfo[]>;
  sourceCalendars: SourceCalendar[];
  target: ObjectHeader | undefined;
  canImport: boolean;
  isImporting: boolean;
  progress: ActiveOperation | null;
  selectSource: (source: SourceCalendar, isSelected: boolean) => void;
  selectTarget: (calendarId: string) => void;
  /** A null `universeId` also creates a universe. */
  createTarget: (title: string, universeId: string | null) => void;
  runImport: () => void;
}

/** `defaultTargetId` applies while no live calendar is the stored target. */
export function useCalendarImportViewModel(
  defaultTargetId: string | undefined,
): CalendarImportViewModel {
  const { t } = useTranslation();
  const { calendarImportService: service } = useServices();
  const runAction = useActionRunner();
  const [activeOperation, setActiveOperation] =
    useState<ActiveOperation | null>(null);
  const runOperation = useOperationRunner(setActiveOperation);
  const deviceCalendars = useDeviceCalendars();
  const [isImporting, setIsImporting] = useState(false);
  const { sourceCalendars, targetCalendarId } = usePreference(
    calendarImportPreference,
  ).value;
  const { data: candidates = [] } = useListLiveHeadersQuery(
    [targetCalendarId, defaultTargetId].flatMap(id => id ?? []),
  );
  const target =
    candidates.find(({ id }) => id === targetCalendarId) ?? candidates.at(0);

  function saveSource(
    { id, title }: SourceCalendar,
    isSelected: boolean,
  ): Promise<void> {
    return service.updateSettings(settings => {
      const others = settings.sourceCalendars.filter(other => other.id !== id);
      return {
        sourceCalendars: isSelected ? [...others, { id, title }] : others,
        targetCalendarId: target?.id ?? settings.targetCalendarId,
      };
    });
  }

  function saveTarget(calendarId: string): Promise<void> {
    return service.updateSettings(() => ({ targetCalendarId: calendarId }));
  }

  async function runImport(): Promise<void> {
    setIsImporting(true);
    await runOperation(t('calendarImport.running'), async options => {
      if (target !== undefined && target.id !== targetCalendarId) {
        await saveTarget(target.id);
      }
      await service.runImport(options);
    });
    setIsImporting(false);
  }

  return {
    deviceCalendars,
    sourceCalendars,
    target,
    canImport: target !== undefined && sourceCalendars.length > 0,
    isImporting,
    progress: activeOperation,
    selectSource: (source, isSelected) =>
      runAction(() => saveSource(source, isSelected)),
    selectTarget: calendarId => runAction(() => saveTarget(calendarId)),
    createTarget: (title, universeId) =>
      runAction(() =>
        service.createTarget(
          title || t('calendarImport.newTargetTitle'),
          universeId === null
            ? { name: t('calendarImport.newUniverseName') }
            : { id: universeId },
        ),
      ),
    runImport,
  };
}
