import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAutomationName } from '../../../cards/automations/labels';
import { useAutomationActions } from '../../../cards/automations/useAutomationActions';
import {
  useManualRun,
  type ManualRun,
} from '../../../cards/automations/useManualRun';
import {
  useTriggerFormatter,
  type TriggerDescription,
} from '../../../cards/automations/useTriggerDescription';
import type { UniversePickerSheet } from '../../../cards/UniversePickerSheet';
import {
  useDeferredAction,
  type ActionSheet,
  type QueryResult,
  type SheetAction,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  isSnoozed,
  type Automation,
  type Trigger,
} from '../../../models/automations/automation';
import type { RunLog } from '../../../models/automations/runs';
import type { Universe } from '../../../models/records';
import {
  useListAutomationsQuery,
  useListLatestRunsQuery,
} from '../../../store/automationsApi';
import { useListUniversesQuery } from '../../../store/universesApi';

export interface AutomationItem {
  automation: Automation;
  trigger: TriggerDescription;
  lastRun: RunLog | undefined;
  universeName: string;
  /** The position among the automations of the universe. */
  groupIndex: number;
  groupSize: number;
}

export interface AutomationsViewModel {
  items: QueryResult<AutomationItem[]>;
  hasUniverse: boolean;
  manualRun: ManualRun;
  menuProps: ComponentProps<typeof ActionSheet>;
  universePickerProps: ComponentProps<typeof UniversePickerSheet>;
  createAutomation: () => void;
  editAutomation: (automation: Automation) => void;
  openMenu: (automation: Automation) => void;
  openUniverses: () => void;
}

function listItems(
  universes: Universe[],
  automations: Automation[],
  runs: RunLog[],
  describeTrigger: (trigger: Trigger) => TriggerDescription,
): AutomationItem[] {
  const runsByAutomationId = new Map(runs.map(run => [run.automationId, run]));
  return universes.flatMap(universe =>
    automations
      .filter(({ universeId }) => universeId === universe.id)
      .map((automation, groupIndex, group) => ({
        automation,
        trigger: describeTrigger(automation.trigger),
        lastRun: runsByAutomationId.get(automation.id),
        universeName: universe.name,
        groupIndex,
        groupSize: group.length,
      })),
  );
}

export function useAutomationsViewModel(): AutomationsViewModel {
  const { t } = useTranslation();
  const { now } = useFormatters();
  const { openScreen } = useAppNavigation();
  const universes = useListUniversesQuery();
  const automations = useListAutomationsQuery();
  const runs = useListLatestRunsQuery();
  const describeTrigger = useTriggerFormatter(
    automations.data?.map(({ trigger }) => trigger) ?? [],
  );
  const createActions = useAutomationActions();
  const manualRun = useManualRun();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [menuAutomation, setMenuAutomation] = useState<Automation | null>(null);
  const [isChoosingUniverse, setIsChoosingUniverse] = useState(false);
  const queries = [universes, automations, runs];

  function editAutomation({ id }: Automation): void {
    openScreen('AutomationEditor', { automationId: id });
  }

  function createAutomation(): void {
    if (universes.data?.length === 1) {
      openScreen('AutomationEditor', { universeId: universes.data[0].id });
    } else {
      setIsChoosingUniverse(true);
    }
  }

  function listMenuActions(automation: Automation): SheetAction[] {
    const actions = createActions(automation.id);
    return [
      {
        icon: 'pencil-outline',
        label: t('common.edit'),
        onPress: () => editAutomation(automation),
      },
      ...(isSnoozed(automation, now) ? [actions.endSnooze] : []),
      actions.history,
      actions.duplicate,
      actions.delete,
    ];
  }

  return {
    items: {
      data:
        universes.data &&
        automations.data &&
        runs.data &&
        listItems(universes.data, automations.data, runs.data, describeTrigger),
      error: queries.find(query => query.error)?.error,
      refetch: () => queries.forEach(query => query.refetch()),
    },
    hasUniverse: Boolean(universes.data?.length),
    manualRun,
    menuProps: {
      isVisible: menuAutomation !== null,
      title: formatAutomationName(menuAutomation?.name ?? ''),
      actions: menuAutomation ? listMenuActions(menuAutomation) : [],
      onClose: () => setMenuAutomation(null),
    },
    universePickerProps: {
      isVisible: isChoosingUniverse,
      title: t('automations.create'),
      subtitle: t('automations.chooseUniverse'),
      value: null,
      onChange: universeId =>
        deferAction(() => openScreen('AutomationEditor', { universeId })),
      onClose: () => setIsChoosingUniverse(false),
      onHidden: runDeferredAction,
    },
    createAutomation,
    editAutomation,
    openMenu: setMenuAutomation,
    openUniverses: () => openScreen('Universes'),
  };
}
