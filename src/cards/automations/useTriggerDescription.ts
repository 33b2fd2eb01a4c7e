import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import { indexById } from '../../models/arrays';
import type { Trigger, TriggerKind } from '../../models/automations/automation';
import {
  getTimeOfDay,
  NO_INSTALLATION_ID,
  type TriggerOfKind,
} from '../../models/automations/triggers';
import type { BoardBody } from '../../models/objectTypes/board';
import type { GridBody } from '../../models/objectTypes/grid';
import type { DataObject } from '../../models/records';
import { DAYS_PER_WEEK } from '../../models/weeks';
import { normalizeGrid } from '../../services/grids/gridCells';
import { findPosition } from '../../services/grids/trackIds';
import { useListMemberObjectsQuery } from '../../store/membersApi';
import { useListCustomTypesQuery } from '../../store/objectsApi';
import { useGetInstallationIdQuery } from '../../store/triggersApi';
import { useWeekdays } from './useWeekdays';

/** In the order that the trigger sheet lists them. */
export const TRIGGER_ICONS: Record<TriggerKind, IconName> = {
  manual: 'gesture-tap',
  objectButton: 'gesture-tap-button',
  typeButton: 'shape-outline',
  boardDrop: 'tray-arrow-down',
  gridDrop: 'view-grid-plus-outline',
  shortcut: 'open-in-app',
  schedule: 'clock-outline',
};

export interface TriggerDescription {
  /** One line, such as "Drop on Client work, Doing". */
  text: string;
  icon: IconName;
  /** Whether its object, type, column or cell was deleted. */
  isTargetDeleted: boolean;
}

type ObjectTrigger = TriggerOfKind<'objectButton' | 'boardDrop' | 'gridDrop'>;

/** Pass every trigger that will be described: their objects load in one read. */
export function useTriggerFormatter(
  triggers: readonly Trigger[],
): (trigger: Trigger) => TriggerDescription {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getType } = useObjectTypes();
  const weekdays = useWeekdays();
  const { data: customTypes = [] } = useListCustomTypesQuery();
  const { data: installationId } = useGetInstallationIdQuery();
  const objectIds = new Set(
    triggers.flatMap(trigger =>
      'objectId' in trigger ? trigger.objectId : [],
    ),
  );
  const { data: objects = [], currentData } = useListMemberObjectsQuery(
    [...objectIds],
    { skip: objectIds.size === 0 },
  );
  const objectsById = indexById(objects);
  const areObjectsLoaded = currentData !== undefined;

  function formatSchedule(schedule: TriggerOfKind<'schedule'>): string {
    const days = weekdays.filter(({ index }) =>
      schedule.weekdays.includes(index),
    );
    const names = days.map(day => (days.length > 1 ? day.shortName : day.name));
    const text = t('triggers.descriptions.schedule', {
      days:
        days.length === DAYS_PER_WEEK
          ? t('triggers.schedule.daily')
          : names.join(t('fields.listSeparator')),
      time: formatTime(getTimeOfDay(schedule)),
    });
    if (schedule.installationId === NO_INSTALLATION_ID) {
      return t('triggers.descriptions.paused', { schedule: text });
    }
    return installationId && installationId !== schedule.installationId
      ? t('triggers.descriptions.otherDevice', { schedule: text })
      : text;
  }

  /** Returns null for a deleted column or cell. */
  function formatTarget(
    target: ObjectTrigger,
    owner: DataObject,
  ): string | null {
    const title = owner.title || t('objects.untitled');
    if (target.kind === 'boardDrop' && owner.typeId === 'board') {
      const { columns } = owner.body as BoardBody;
      const column = columns.find(({ id }) => id === target.columnId);
      return column
        ? t('triggers.descriptions.boardDrop', { title, name: column.name })
        : null;
    }
    if (target.kind === 'gridDrop' && owner.typeId === 'grid') {
      const position = findPosition(
        normalizeGrid(owner.body as GridBody),
        target,
      );
      return (
        position &&
        t('triggers.descriptions.gridDrop', {
          title,
          row: position.row + 1,
          col: position.col + 1,
        })
      );
    }
    return target.kind === 'objectButton'
      ? t('triggers.descriptions.objectButton', { title })
      : null;
  }

  return trigger => {
    const icon = TRIGGER_ICONS[trigger.kind];
    if (trigger.kind === 'schedule') {
      return { icon, text: formatSchedule(trigger), isTargetDeleted: false };
    }
    if (trigger.kind === 'typeButton') {
      const { name } = getType(trigger.typeId);
      const isTargetDeleted = customTypes.some(
        ({ id, deletedAt }) => id === trigger.typeId && deletedAt !== null,
      );
      const text = isTargetDeleted
        ? t('triggers.deleted.typeButton')
        : t('triggers.descriptions.typeButton', { name });
      return { icon, text, isTargetDeleted };
    }
    if (
      'objectId' in trigger &&
      (areObjectsLoaded || objectsById.has(trigger.objectId))
    ) {
      const object = objectsById.get(trigger.objectId);
      const text = object ? formatTarget(trigger, object) : null;
      return {
        icon,
        text: text ?? t(`triggers.deleted.${trigger.kind}`),
        isTargetDeleted: text === null,
      };
    }
    return {
      icon,
      text: t(`triggers.kinds.${trigger.kind}.name`),
      isTargetDeleted: false,
    };
  };
}

export function useTriggerDescription(trigger: Trigger): TriggerDescription {
  const describeTrigger = useTriggerFormatter([trigger]);
  return describeTrigger(trigger);
}
