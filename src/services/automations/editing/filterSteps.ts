import { i18n } from '../../../i18n';
import { foldText } from '../../../models/text';
import type { StepCategory, StepDefinition } from '../StepDefinition';
import { STEP_DEFINITIONS } from '../steps';

export interface StepFilter {
  searchText: string;
  category: StepCategory | null;
  /** A step matches when it is made for any of them. Empty matches every step. */
  typeIds: readonly string[];
}

export const EMPTY_STEP_FILTER: StepFilter = {
  searchText: '',
  category: null,
  typeIds: [],
};

function getSearchText({ kind, category }: StepDefinition): string {
  return foldText(
    [
      i18n.t(`steps.kinds.${kind}.name`),
      i18n.t(`steps.kinds.${kind}.description`),
      i18n.t(`steps.categories.${category}`),
    ].join(' '),
  );
}

export function filterSteps({
  searchText,
  category,
  typeIds,
}: StepFilter): StepDefinition[] {
  const searchTokens = foldText(searchText).split(/\s+/);
  return STEP_DEFINITIONS.filter(
    definition =>
      (category === null || definition.category === category) &&
      (typeIds.length === 0 ||
        definition.objectTypeIds.some(id => typeIds.includes(id))) &&
      searchTokens.every(token => getSearchText(definition).includes(token)),
  );
}
