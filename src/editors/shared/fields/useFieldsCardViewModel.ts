import { useState } from 'react';
import {
  getFieldValue,
  isEmptyValue,
  listVisibleFields,
  removeFieldValue,
  renameExtraField,
  setFieldValue,
  type FieldDefinition,
  type FieldKind,
  type FieldValue,
  type FieldValues,
} from '../../../models/fields';
import { convertFieldValue } from '../../../services/fields/convertFieldValue';
import { validateFieldLabel } from '../../../services/fields/validateName';
import type { FieldMenuModal } from './FieldMenu';
import { useNumberSymbols } from './useNumberSymbols';

export interface FieldsBinding {
  definitions: readonly FieldDefinition[];
  values: FieldValues;
  /** `coalesceKey` is the same for consecutive keystrokes in one field, which are one undo step. */
  onChange: (values: FieldValues, options?: { coalesceKey: string }) => void;
}

type CardModal = FieldMenuModal | 'add' | null;

interface FieldsCardViewModel {
  fields: FieldDefinition[];
  selectedField: FieldDefinition | undefined;
  visibleModal: CardModal;
  showModal: (modal: CardModal) => void;
  isExtraField: (key: string) => boolean;
  openMenu: (key: string) => void;
  changeValue: (
    field: FieldDefinition,
    value: FieldValue,
    isTyping?: boolean,
  ) => void;
  addField: (label: string, kind: FieldKind) => void;
  renameSelectedField: (label: string) => void;
  changeSelectedKind: (kind: FieldKind) => void;
  removeSelectedField: () => void;
}

export function useFieldsCardViewModel({
  definitions,
  values,
  onChange,
}: FieldsBinding): FieldsCardViewModel {
  const numberSymbols = useNumberSymbols();
  const [visibleModal, showModal] = useState<CardModal>(null);
  const [selectedKey, setSelectedKey] = useState('');
  // An extra field's kind follows from its value. This holds it while the value is empty or partly typed.
  const [kindsByKey, setKindsByKey] = useState(new Map<string, FieldKind>());

  const fields = listVisibleFields(definitions, values).map(field => {
    const value = getFieldValue(values, field.key);
    const isKindAmbiguous =
      isEmptyValue(value) || field.kind === 'text' || field.kind === 'date';
    return isExtraField(field.key) && isKindAmbiguous
      ? { ...field, kind: kindsByKey.get(field.key) ?? field.kind }
      : field;
  });
  const selectedField = fields.find(field => field.key === selectedKey);

  function isExtraField(key: string): boolean {
    return definitions.every(definition => definition.key !== key);
  }

  function storeKind(key: string, kind: FieldKind): void {
    setKindsByKey(kinds => new Map(kinds).set(key, kind));
  }

  function openMenu(key: string): void {
    setSelectedKey(key);
    showModal('menu');
  }

  function changeValue(
    { key, kind }: FieldDefinition,
    value: FieldValue,
    isTyping = false,
  ): void {
    storeKind(key, kind);
    // An extra field exists only through its key, so a cleared one keeps it.
    const nextValues =
      value === null && !isExtraField(key)
        ? removeFieldValue(values, key)
        : setFieldValue(values, key, value);
    onChange(
      nextValues,
      isTyping ? { coalesceKey: `fields.${key}` } : undefined,
    );
  }

  function addField(label: string, kind: FieldKind): void {
    const key = validateFieldLabel(label, fields);
    storeKind(key, kind);
    onChange(setFieldValue(values, key, kind === 'bool' ? false : null));
  }

  function renameSelectedField(label: string): void {
    const otherFields = fields.filter(field => field !== selectedField);
    const key = validateFieldLabel(label, otherFields);
    storeKind(key, selectedField?.kind ?? 'text');
    onChange(renameExtraField(values, selectedKey, key));
  }

  function changeSelectedKind(kind: FieldKind): void {
    const value = getFieldValue(values, selectedKey);
    storeKind(selectedKey, kind);
    onChange(
      setFieldValue(
        values,
        selectedKey,
        convertFieldValue(value, kind, numberSymbols),
      ),
    );
  }

  return {
    fields,
    selectedField,
    visibleModal,
    showModal,
    isExtraField,
    openMenu,
    changeValue,
    addField,
    renameSelectedField,
    changeSelectedKind,
    removeSelectedField: () => onChange(removeFieldValue(values, selectedKey)),
  };
}
