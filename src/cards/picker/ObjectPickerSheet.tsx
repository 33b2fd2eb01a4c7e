import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  /** Opens the keyboard, for a picker that interrupts typing. */
  isSearchFocused?: boolean;
  /** Runs after the sheet has hidden, so it may open another modal. */
  createAction?: CreateAction;
  /** Receives the objects in the order that they were selected. `onClose` follows. */
  onPick: (objects: ObjectHeader[]) => void;
}

export function ObjectPickerSheet({
  typeId,
  excludedIds,
  isMultiple = false,
  isSearchFocused = false,
  createAction,
  onPick,
  onShown,
  onHidden,
  ...sheetProps
}: ObjectPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const searchRef = useRef<TextInput>(null);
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

  function handleShown(): void {
    if (isSearchFocused) {
      searchRef.current?.focus();
    }
    onShown?.();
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
      onShown={handleShown}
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
        searchRef={searchRef}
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
