import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  useDeferredAction,
  type ModalProps,
} from '../../components';
import type { ObjectHeader } from '../../models/records';
import { ObjectPickerList, type CreateAction } from './ObjectPickerList';
import type { ObjectPickerFilter } from './useObjectPickerViewModel';

interface ObjectPickerSheetProps extends ModalProps, ObjectPickerFilter {
  title: string;
  subtitle?: string;
  /** Adds checkboxes and a button. Otherwise a tap picks one object. */
  isMultiple?: boolean;
  /** Runs after the sheet has hidden, so it may open another modal. */
  createAction?: CreateAction;
  /** Receives the objects in the order that they were selected. `onClose` follows. */
  onPick: (objects: ObjectHeader[]) => void;
}

export function ObjectPickerSheet({
  typeId,
  excludedIds,
  isMultiple = false,
  createAction,
  onPick,
  onHidden,
  ...sheetProps
}: ObjectPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<ObjectHeader[]>([]);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const selectedIds = selection.map(object => object.id);

  function pickObjects(objects: ObjectHeader[]): void {
    onPick(objects);
    sheetProps.onClose();
  }

  function toggleObject(object: ObjectHeader): void {
    setSelection(
      selectedIds.includes(object.id)
        ? selection.filter(({ id }) => id !== object.id)
        : [...selection, object],
    );
  }

  function requestCreation(title: string): void {
    deferAction(() => createAction?.onCreate(title));
    sheetProps.onClose();
  }

  function handleHidden(): void {
    setSelection([]);
    runDeferredAction();
    onHidden?.();
  }

  return (
    <BottomSheet
      {...sheetProps}
      isTall
      isScrollable={false}
      onHidden={handleHidden}
      footer={
        isMultiple && (
          <Button
            label={t('objectPicker.confirm', { count: selection.length })}
            disabled={selection.length === 0}
            onPress={() => pickObjects(selection)}
          />
        )
      }
    >
      <ObjectPickerList
        typeId={typeId}
        excludedIds={excludedIds}
        indicator={isMultiple ? 'checkbox' : 'none'}
        selectedIds={selectedIds}
        createAction={
          createAction && { ...createAction, onCreate: requestCreation }
        }
        onPressObject={
          isMultiple ? toggleObject : object => pickObjects([object])
        }
      />
    </BottomSheet>
  );
}
