import { i18n } from '../../i18n';
import { findStepDefinition } from '../../services/automations/steps';

export function formatAutomationName(name: string): string {
  return name.trim() || i18n.t('automations.untitled');
}

export function getStepName(kind: string): string {
  const definition = findStepDefinition(kind);
  return i18n.t(
    definition ? `steps.kinds.${definition.kind}.name` : 'steps.unknownKind',
  );
}
