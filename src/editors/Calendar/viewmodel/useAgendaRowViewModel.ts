import { useTranslation } from 'react-i18next';
import type { IconColor, IconName } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { AgendaItem } from '../../../services/calendar/agenda';

interface AgendaDetail {
  icon: IconName;
  color?: IconColor;
  text: string;
}

interface AgendaRowViewModel {
  timeLines: [first: string, second?: string];
  detail: AgendaDetail | null;
}

export function useAgendaRowViewModel({
  range,
  segment,
  fields: { location },
  linkedObject,
  sourceTitle,
}: AgendaItem): AgendaRowViewModel {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getType } = useObjectTypes();

  function getTimeLines(): AgendaRowViewModel['timeLines'] {
    switch (segment) {
      case 'allDay':
        return [t('calendar.allDay')];
      case 'whole':
        return [formatTime(range.start), formatTime(range.end)];
      case 'start':
        return [formatTime(range.start), t('calendar.startsAt')];
      case 'end':
        return [formatTime(range.end), t('calendar.endsAt')];
    }
  }

  function getDetail(): AgendaDetail | null {
    if (linkedObject !== null) {
      const { icon, color } = getType(linkedObject.typeId);
      return { icon, color, text: linkedObject.title || t('objects.untitled') };
    }
    if (typeof location === 'string' && location !== '') {
      return { icon: 'map-marker-outline', text: location };
    }
    if (sourceTitle) {
      const text = t('calendar.importedFrom', { sourceTitle });
      return { icon: 'calendar-import-outline', text };
    }
    return null;
  }

  return { timeLines: getTimeLines(), detail: getDetail() };
}
