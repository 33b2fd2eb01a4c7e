import { useTranslation } from 'react-i18next';
import { formatAutomationName } from '../../../cards/automations/labels';
import { useRunAutomation } from '../../../hooks/useRunAutomation';
import type { Automation } from '../../../models/automations/automation';
import type { DropTrigger } from '../../../models/automations/triggers';
import { isJsonEqual } from '../../../models/json';
import { useListAutomationsQuery } from '../../../store/automationsApi';

export interface DropAutomations {
  /** Such as "Runs “Start work”". Undefined where a drop runs nothing. */
  formatDropHint: (trigger: DropTrigger) => string | undefined;
  /** Runs them one after another, oldest first. Call it once the move is stored. It never rejects. */
  runDropAutomations: (trigger: DropTrigger, objectId: string) => Promise<void>;
}

export function useDropAutomations(): DropAutomations {
  const { t } = useTranslation();
  const { runAutomation } = useRunAutomation();
  const { data: automations = [] } = useListAutomationsQuery();

  function listAutomations(trigger: DropTrigger): Automation[] {
    return automations.filter(automation =>
      isJsonEqual(automation.trigger, trigger),
    );
  }

  return {
    formatDropHint: trigger => {
      const [first, ...others] = listAutomations(trigger);
      if (first === undefined) {
        return undefined;
      }
      return others.length === 0
        ? t('triggers.drop.runsOne', { name: formatAutomationName(first.name) })
        : t('triggers.drop.runsMany', { automationCount: others.length + 1 });
    },
    runDropAutomations: async (trigger, objectId) => {
      for (const { id } of listAutomations(trigger)) {
        await runAutomation(id, [objectId]);
      }
    },
  };
}
