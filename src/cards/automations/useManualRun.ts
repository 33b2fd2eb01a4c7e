import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAutomation } from '../../hooks/useRunAutomation';
import {
  hasTriggerObject,
  usesTriggerObject,
  type Workflow,
} from '../../models/automations/automation';
import type { ObjectPickerSheet } from '../picker/ObjectPickerSheet';

export interface ManualRun {
  startRun: (automationId: string, workflow: Workflow) => void;
  isRunning: (automationId: string) => boolean;
  /** For the `ObjectPickerSheet` that the caller renders. */
  pickerProps: ComponentProps<typeof ObjectPickerSheet>;
}

/** Runs an automation without its trigger. If its steps use the trigger's object, it asks for one first. */
export function useManualRun(): ManualRun {
  const { t } = useTranslation();
  const { runAutomation, isRunning } = useRunAutomation();
  const [request, setRequest] = useState<{
    automationId: string;
    typeId?: string;
  } | null>(null);

  function startRun(automationId: string, workflow: Workflow): void {
    const { trigger } = workflow;
    if (!hasTriggerObject(trigger) || !usesTriggerObject(workflow)) {
      runAutomation(automationId);
    } else if (trigger.kind === 'objectButton') {
      runAutomation(automationId, [trigger.objectId]);
    } else {
      setRequest({
        automationId,
        typeId: trigger.kind === 'typeButton' ? trigger.typeId : undefined,
      });
    }
  }

  return {
    startRun,
    isRunning,
    pickerProps: {
      isVisible: request !== null,
      title: t('automations.triggerObject.title'),
      subtitle: t('automations.triggerObject.subtitle'),
      typeId: request?.typeId,
      onPick: ([object]) =>
        request && runAutomation(request.automationId, [object.id]),
      onClose: () => setRequest(null),
    },
  };
}
