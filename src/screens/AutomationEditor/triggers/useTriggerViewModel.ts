import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useDeferredAction, type ModalProps } from '../../../components';
import {
  useModalState,
  type ModalState,
} from '../../../editors/shared/useModalState';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  usePermission,
  type PermissionState,
} from '../../../hooks/usePermission';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import type {
  Automation,
  Trigger,
  TriggerKind,
} from '../../../models/automations/automation';
import type { Schedule } from '../../../models/automations/triggers';
import type { DataObject } from '../../../models/records';
import { useGetObjectQuery } from '../../../store/objectsApi';

export interface TriggerRowProps {
  automation: Pick<Automation, 'universeId' | 'trigger'>;
  onChange: (trigger: Trigger) => void;
}

type TriggerModal =
  | Exclude<TriggerKind, 'manual' | 'shortcut'>
  | 'kind'
  | 'column'
  | 'cell';

export interface TriggerViewModel extends ModalState<TriggerModal> {
  permission: PermissionState;
  /** The board or grid whose column or cell is being chosen. */
  container: DataObject | null;
  selectKind: (kind: TriggerKind) => void;
  selectContainer: (objectId: string, nextModal: 'column' | 'cell') => void;
  /** An existing schedule keeps its installation. */
  saveSchedule: (schedule: Schedule) => void;
  /** Makes this installation the one that runs `schedule`. */
  claimSchedule: (schedule: Schedule) => void;
  openShortcuts: () => void;
}

/** The sheets open one after another, and the trigger changes only in the last. */
export function useTriggerViewModel({
  automation: { trigger },
  onChange,
}: TriggerRowProps): TriggerViewModel {
  const { scheduleService } = useServices();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const permission = usePermission(usePlatform().notifications);
  const modals = useModalState<TriggerModal>();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [containerId, setContainerId] = useState<string>();
  const { currentData: container = null } = useGetObjectQuery(
    containerId ?? skipToken,
  );

  function getModalProps(name: TriggerModal): ModalProps {
    return { ...modals.getModalProps(name), onHidden: runDeferredAction };
  }

  function claimSchedule(schedule: Schedule): void {
    runAction(async () => {
      const installationId = await scheduleService.getInstallationId();
      onChange({ ...schedule, kind: 'schedule', installationId });
      if (permission.status !== 'granted') {
        permission.requestPermission();
      }
    });
  }

  return {
    openModal: modals.openModal,
    getModalProps,
    permission,
    container,
    selectKind: kind =>
      kind === 'manual' || kind === 'shortcut'
        ? onChange({ kind })
        : deferAction(() => modals.openModal(kind)),
    selectContainer: (objectId, nextModal) => {
      setContainerId(objectId);
      deferAction(() => modals.openModal(nextModal));
    },
    saveSchedule: schedule =>
      trigger.kind === 'schedule'
        ? onChange({ ...trigger, ...schedule })
        : claimSchedule(schedule),
    claimSchedule,
    openShortcuts: () => {
      deferAction(() => openScreen('Shortcuts'));
      getModalProps('kind').onClose();
    },
  };
}
