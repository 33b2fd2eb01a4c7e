import { useState } from 'react';
import { useDeferredAction } from '../../../components/useDeferredAction';
import type { FieldMenuModal } from '../../../editors/shared/fields/FieldMenu';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../hooks/useServices';
import type { FieldDefinition, FieldKind } from '../../../models/fields';
import type { FieldChange } from '../../../services/fields/FieldChange';
import { validateFieldLabel } from '../../../services/fields/validateName';
import { useListCustomTypesQuery } from '../../../store/objectsApi';
import type { TypeDraft } from './useTypeDraft';

type FieldModal = FieldMenuModal | 'add' | 'options' | 'delete' | null;

interface TypeFieldsViewModel {
  fields: FieldDefinition[];
  selectedField: FieldDefinition | undefined;
  /** The number of values that deleting the selected field erases. */
  valueCount: number;
  isConverting: boolean;
  visibleModal: FieldModal;
  showModal: (modal: FieldModal) => void;
  showFieldModal: (key: string, modal: FieldModal) => void;
  showDeferredModal: () => void;
  addField: (label: string, kind: FieldKind) => Promise<void>;
  moveField: (fromIndex: number, toIndex: number) => Promise<unknown>;
  changeSelectedField: (change: FieldChange) => Promise<void>;
  changeSelectedKind: (kind: FieldKind) => void;
  requestDeletion: () => void;
}

export function useTypeFieldsViewModel({
  details,
  storedType,
  ensureStored,
}: TypeDraft): TypeFieldsViewModel {
  const { customTypeService } = useServices();
  const { refetch } = useListCustomTypesQuery();
  const runAction = useActionRunner();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [visibleModal, showModal] = useState<FieldModal>(null);
  const [selectedKey, setSelectedKey] = useState('');
  const [valueCount, setValueCount] = useState(0);
  const [isConverting, setIsConverting] = useState(false);
  const fields = storedType?.fields ?? [];
  const selectedField = fields.find(field => field.key === selectedKey);

  function showFieldModal(key: string, modal: FieldModal): void {
    setSelectedKey(key);
    showModal(modal);
  }

  async function changeField(key: string, change: FieldChange): Promise<void> {
    await customTypeService.changeField(details.id, key, change);
    // A dropped row waits for `fields` to have the new order.
    if ('toIndex' in change) {
      await refetch();
    }
  }

  async function addField(label: string, kind: FieldKind): Promise<void> {
    // Validated first, so that a rejected field does not store an untouched type.
    validateFieldLabel(label, fields);
    await ensureStored();
    const { key } = await customTypeService.addField(details.id, label, kind);
    if (kind === 'select') {
      deferAction(() => showFieldModal(key, 'options'));
    }
  }

  async function changeSelectedKind(kind: FieldKind): Promise<void> {
    if (kind === 'select') {
      deferAction(() => showModal('options'));
    }
    if (kind !== selectedField?.kind) {
      setIsConverting(true);
      await runAction(() =>
        changeField(selectedKey, { action: 'changeKind', kind }),
      );
      setIsConverting(false);
    }
  }

  async function deleteOrConfirm(): Promise<void> {
    const count = await customTypeService.countFieldValues(
      details.id,
      selectedKey,
    );
    if (count === 0) {
      await changeField(selectedKey, { action: 'delete' });
    } else {
      setValueCount(count);
      showModal('delete');
    }
  }

  return {
    fields,
    selectedField,
    valueCount,
    isConverting,
    visibleModal,
    showModal,
    showFieldModal,
    showDeferredModal: runDeferredAction,
    addField,
    moveField: (fromIndex, toIndex) =>
      runAction(() =>
        changeField(fields[fromIndex].key, { action: 'move', toIndex }),
      ),
    changeSelectedField: change => changeField(selectedKey, change),
    changeSelectedKind,
    requestDeletion: () => runAction(deleteOrConfirm),
  };
}
