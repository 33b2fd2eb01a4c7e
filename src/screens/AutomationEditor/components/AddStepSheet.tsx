import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Chip,
  ChipRow,
  EmptyPlaceholder,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  SearchField,
  SectionHeader,
  type ModalProps,
} from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { toggleElement } from '../../../models/arrays';
import { isJsonEqual } from '../../../models/json';
import {
  EMPTY_STEP_FILTER,
  filterSteps,
  type StepFilter,
} from '../../../services/automations/editing/filterSteps';
import type { StepDefinition } from '../../../services/automations/StepDefinition';
import {
  STEP_CATEGORIES,
  STEP_DEFINITIONS,
} from '../../../services/automations/steps';
import { getStepTile } from '../viewmodel/getStepTile';
import { FormSection } from './FormSection';

export interface AddStepSheetProps extends ModalProps {
  insertionIndex: number;
  onAddStep: (definition: StepDefinition, insertionIndex: number) => void;
}

interface FilterChipsProps {
  filter: StepFilter;
  onChange: (filter: StepFilter) => void;
}

const STEP_TYPE_IDS = [
  ...new Set(STEP_DEFINITIONS.flatMap(definition => definition.objectTypeIds)),
];

function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();

  return (
    <>
      <FormSection label={t('automationEditor.addStep.category')}>
        <ChipRow>
          {[null, ...STEP_CATEGORIES].map(category => (
            <Chip
              key={category ?? 'all'}
              role="radio"
              label={t(
                category
                  ? `steps.categories.${category}`
                  : 'automationEditor.addStep.allCategories',
              )}
              isSelected={filter.category === category}
              onPress={() => onChange({ ...filter, category })}
            />
          ))}
        </ChipRow>
      </FormSection>
      <FormSection label={t('automationEditor.addStep.objectType')}>
        <ChipRow>
          <Chip
            role="checkbox"
            label={t('automationEditor.addStep.anyType')}
            isSelected={filter.typeIds.length === 0}
            onPress={() => onChange({ ...filter, typeIds: [] })}
          />
          {STEP_TYPE_IDS.map(getType).map(({ id, name, icon, color }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              icon={icon}
              iconColor={color}
              isSelected={filter.typeIds.includes(id)}
              onPress={() =>
                onChange({
                  ...filter,
                  typeIds: toggleElement(filter.typeIds, id),
                })
              }
            />
          ))}
        </ChipRow>
      </FormSection>
    </>
  );
}

/** Mounts each time the sheet opens, which resets its filters. */
function StepCatalog({
  onSelect,
}: {
  onSelect: (definition: StepDefinition) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_STEP_FILTER);
  const definitions = filterSteps(filter);
  const clearAction = {
    label: t('automationEditor.addStep.clearFilters'),
    onPress: () => setFilter(EMPTY_STEP_FILTER),
  };

  return (
    <>
      <SearchField
        label={t('automationEditor.addStep.search')}
        value={filter.searchText}
        onChangeText={searchText => setFilter({ ...filter, searchText })}
      />
      <FilterChips filter={filter} onChange={setFilter} />
      <SectionHeader
        label={t('automationEditor.addStep.count', {
          count: definitions.length,
        })}
        action={
          isJsonEqual(filter, EMPTY_STEP_FILTER) ? undefined : clearAction
        }
      />
      {definitions.length === 0 ? (
        <EmptyPlaceholder
          icon="magnify"
          color="neutral"
          title={t('automationEditor.addStep.noMatches')}
          message={t('automationEditor.addStep.noMatchesHint')}
        />
      ) : (
        <RowGroup>
          {definitions.map(definition => (
            <ListRow
              key={definition.kind}
              leading={<IconTile {...getStepTile(definition)} />}
              title={t(`steps.kinds.${definition.kind}.name`)}
              subtitle={t(`steps.kinds.${definition.kind}.description`)}
              indicator={
                <Icon name="plus-circle-outline" color="primaryStrong" />
              }
              onPress={() => onSelect(definition)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function AddStepSheet({
  insertionIndex,
  onAddStep,
  ...modalProps
}: AddStepSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet
      {...modalProps}
      isTall
      title={t('automationEditor.addStep.title')}
      subtitle={
        insertionIndex === 0
          ? t('automationEditor.addStep.first')
          : t('automationEditor.addStep.after', { stepNumber: insertionIndex })
      }
    >
      <StepCatalog
        onSelect={definition => onAddStep(definition, insertionIndex)}
      />
    </BottomSheet>
  );
}
