import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeferredAction } from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import type { ObjectHeader } from '../../../../models/records';
import { validateLinkKind } from '../../../../services/links/linkWrites';
import type { LinksPanelProps, RelationHandlers } from '../types';
import { useLinkForm, type LinkForm } from './useLinkForm';

export type LinkPickerInput = LinksPanelProps &
  Pick<RelationHandlers, 'onOpenNewObject'>;

interface LinkPickerViewModel {
  form: LinkForm;
  target: ObjectHeader | null;
  selectTarget: (target: ObjectHeader) => void;
  clearTarget: () => void;
  /** Whether the types for a new target replace the search. */
  isChoosingType: boolean;
  showTypes: (title: string) => void;
  showSearch: () => void;
  /** Opens the editor on a new target. The link is stored with it. */
  createTarget: (typeId: string) => void;
  addLink: () => void;
  handleHidden: () => void;
}

export function useLinkPickerViewModel(
  { object, ensureStored, onOpenNewObject }: LinkPickerInput,
  onClose: () => void,
): LinkPickerViewModel {
  const { linkService } = useServices();
  const [target, setTarget] = useState<ObjectHeader | null>(null);
  const [newTitle, setNewTitle] = useState<string>();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const form = useLinkForm({
    initialKind: 'reference',
    fromTitle: object.title,
    toTitle: target?.title,
  });

  function selectTarget(nextTarget: ObjectHeader): void {
    Keyboard.dismiss();
    setTarget(nextTarget);
    form.clearError();
  }

  function clearTarget(): void {
    setTarget(null);
    form.clearError();
  }

  function handleHidden(): void {
    setTarget(null);
    setNewTitle(undefined);
    form.resetForm();
    runDeferredAction();
  }

  function showTypes(title: string): void {
    Keyboard.dismiss();
    clearTarget();
    setNewTitle(title);
  }

  function createTarget(typeId: string): void {
    form.submitForm(async () => {
      const linkSource = {
        fromId: object.id,
        kind: validateLinkKind(form.kind),
      };
      const { universeId } = object;
      await ensureStored();
      deferAction(() =>
        onOpenNewObject({ universeId, typeId, title: newTitle, linkSource }),
      );
      onClose();
    });
  }

  function addLink(): void {
    if (target === null) {
      return;
    }
    form.submitForm(async () => {
      await ensureStored();
      await linkService.createLink(object.id, target.id, form.kind);
      onClose();
    });
  }

  return {
    form,
    target,
    selectTarget,
    clearTarget,
    isChoosingType: newTitle !== undefined,
    showTypes,
    showSearch: () => setNewTitle(undefined),
    createTarget,
    addLink,
    handleHidden,
  };
}
