import type { Automation, Workflow } from '../models/automations/automation';
import type { RunLog } from '../models/automations/runs';
import { TABLE_TYPE_ID } from '../models/objectTypes/table';
import type { FieldOptionsRequest } from '../services/automations/fieldOptions';
import { listTargetIds } from '../services/automations/TargetCatalog';
import { api } from './api';
import { definePagedQuery, defineQuery } from './defineQuery';
import { tags } from './tags';

export const {
  useGetAutomationQuery,
  useListAutomationProblemsQuery,
  useListAutomationsQuery,
  useListLatestRunsQuery,
  useListRunsInfiniteQuery,
  useListStepFieldOptionsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listAutomations: defineQuery<Automation[]>(build, {
      read: ({ automationService }) => automationService.listAutomations(),
      getTags: () => [
        tags.recordKind('automation'),
        tags.recordKind('universe'),
      ],
    }),
    getAutomation: defineQuery(build, {
      read: ({ automationService }, id: string) =>
        automationService.findAutomation(id),
      getTags: () => [tags.recordKind('automation')],
    }),
    listAutomationProblems: defineQuery(build, {
      read: ({ automationService }, workflow: Workflow) =>
        automationService.listProblems(workflow),
      getTags: ({ steps }) => [
        ...listTargetIds(steps).map(tags.object),
        tags.recordKind('objectType'),
        tags.objectsOfType(TABLE_TYPE_ID),
      ],
    }),
    listStepFieldOptions: defineQuery(build, {
      read: ({ automationService }, request: FieldOptionsRequest) =>
        automationService.listFieldOptions(request),
      getTags: () => [tags.recordKind('object'), tags.recordKind('objectType')],
    }),
    listLatestRuns: defineQuery<RunLog[]>(build, {
      read: ({ automationService }) => automationService.listLatestRuns(),
      getTags: () => [tags.log('runs'), tags.recordKind('automation')],
    }),
    listRuns: definePagedQuery(build, {
      read: (
        { automationService },
        automationId: string,
        cursor: number | null,
      ) => automationService.listRunPage(automationId, cursor),
      getTags: () => [tags.log('runs')],
    }),
  }),
});
