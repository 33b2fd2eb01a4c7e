import type { Automation } from '../models/automations/automation';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type AutomationRow = BaseRow & {
  universe_id: string;
  name: string;
  snooze_until: number | null;
  trigger_json: string;
  steps: string;
};

export class AutomationRepository extends RecordRepository<
  Automation,
  AutomationRow
> {
  protected readonly tableName = 'automations';

  listLiveAutomations(): Promise<Automation[]> {
    return this.selectRecords(
      'WHERE deleted_at IS NULL ORDER BY created_at, id',
    );
  }

  protected parseRow(row: AutomationRow): Automation {
    return {
      ...parseBaseRow(row),
      universeId: row.universe_id,
      name: row.name,
      trigger: JSON.parse(row.trigger_json),
      steps: JSON.parse(row.steps),
      snoozeUntil: row.snooze_until,
    };
  }

  protected buildRow(automation: Automation): AutomationRow {
    return {
      ...buildBaseRow(automation),
      universe_id: automation.universeId,
      name: automation.name,
      snooze_until: automation.snoozeUntil,
      trigger_json: JSON.stringify(automation.trigger),
      steps: JSON.stringify(automation.steps),
    };
  }
}
