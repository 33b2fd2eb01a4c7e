import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../../../cards/picker/ObjectPickerSheet';
import type { ButtonAction } from '../../../../components';
import { useObjectTypes } from '../../../../hooks/useObjectTypes';
import { indexById, toggleElement } from '../../../../models/arrays';
import {
  createObjectsParameter,
  listFixedObjectIds,
} from '../../../../models/automations/parameters';
import type { ObjectHeader } from '../../../../models/records';
import { listTargetIds } from '../../../../services/automations/TargetCatalog';
import { useListLiveHeadersQuery } from '../../../../store/objectsApi';
import { useListSuggestedObjectsQuery } from '../../../../store/stepFormApi';
import type { ChipOption, InputProps } from '../../types';
import { listReferenceOptions } from '../../viewmodel/references';
import { OptionChips } from './OptionChips';

/** Offers the fitting earlier values and recent objects of the required type. The picker has the rest. */
export function ObjectsInput(props: InputProps<'objects'>): ReactElement {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const { workflow, stepIndex, descriptor, label, parameter, onChange } = props;
  const { typeIds, isFixed } = descriptor;
  const selectedIds = listFixedObjectIds(parameter);
  const { data: selectedObjects = [] } = useListLiveHeadersQuery(selectedIds);
  const { data: earlierObjects = [] } = useListLiveHeadersQuery(
    listTargetIds(workflow.steps.slice(0, stepIndex)),
  );
  const { data: suggestions = [] } = useListSuggestedObjectsQuery({
    universeId: workflow.universeId,
    typeIds: typeIds ?? [],
  });
  const [pickerFilter, setPickerFilter] = useState<{ typeId?: string } | null>(
    null,
  );
  const liveIds = selectedIds.filter(id =>
    selectedObjects.some(object => object.id === id),
  );
  const isList = liveIds.length > 1;

  function createObjectOption({ id, title, typeId }: ObjectHeader): ChipOption {
    const { icon, color } = getType(typeId);
    return {
      id,
      label: title || t('objects.untitled'),
      icon,
      iconColor: color,
      isSelected: selectedIds.includes(id),
      onSelect: () =>
        onChange(
          createObjectsParameter(isList ? toggleElement(liveIds, id) : [id]),
        ),
    };
  }

  function createPickerAction(typeId?: string): ButtonAction {
    return {
      icon: 'magnify',
      label: typeId
        ? t('automationEditor.findType', { name: getType(typeId).name })
        : t('automationEditor.findObjects'),
      onPress: () => setPickerFilter({ typeId }),
    };
  }

  return (
    <>
      <OptionChips
        role={isList ? 'checkbox' : 'radio'}
        options={[
          ...listReferenceOptions(props, {
            objectsById: indexById(earlierObjects),
          }),
          ...[...indexById([...suggestions, ...selectedObjects]).values()].map(
            createObjectOption,
          ),
        ]}
        actions={typeIds?.map(createPickerAction) ?? [createPickerAction()]}
      />
      <ObjectPickerSheet
        isVisible={pickerFilter !== null}
        title={label}
        subtitle={isFixed ? undefined : t('automationEditor.chooseObjects')}
        typeId={pickerFilter?.typeId}
        isMultiple={!isFixed}
        onPick={objects =>
          onChange(createObjectsParameter(objects.map(object => object.id)))
        }
        onClose={() => setPickerFilter(null)}
      />
    </>
  );
}
