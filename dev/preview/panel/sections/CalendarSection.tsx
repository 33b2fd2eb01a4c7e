import { useState, type ReactElement } from 'react';
import { createDeviceCalendars } from '../../../sampleData/deviceCalendars';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelRow } from '../PanelRow';
import { PanelSection } from '../PanelSection';
import { PanelSwitchRow } from '../PanelSwitchRow';
import { PermissionSwitchRow } from '../PermissionSwitchRow';

export function CalendarSection({
  handle: { deviceCalendar, notifications },
}: {
  handle: PreviewHandle;
}): ReactElement {
  const [isEdited, setIsEdited] = useState(false);
  const [isQueueEmpty, setIsQueueEmpty] = useState(false);

  function changeEntries(isChecked: boolean): void {
    deviceCalendar.calendars = createDeviceCalendars({ isEdited: isChecked });
    setIsEdited(isChecked);
  }

  async function deliverNotification(): Promise<void> {
    setIsQueueEmpty((await notifications.deliverNext()) === null);
  }

  return (
    <PanelSection title="Calendar and notifications">
      <PermissionSwitchRow
        title="Calendar access"
        permission={deviceCalendar.permission}
      />
      <PanelSwitchRow
        title="Edited device entries"
        description="Moves, deletes and adds an entry in Work"
        isChecked={isEdited}
        onChange={changeEntries}
      />
      <PermissionSwitchRow
        title="Notifications"
        permission={notifications.permission}
      />
      <PanelRow
        title="Next notification"
        description={
          isQueueEmpty ? 'None was scheduled' : 'Shows it ahead of its time'
        }
      >
        <button type="button" onClick={deliverNotification}>
          Deliver
        </button>
      </PanelRow>
    </PanelSection>
  );
}
