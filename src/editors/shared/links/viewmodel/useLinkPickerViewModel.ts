import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import type { ObjectHeader } from '../../../../models/records';
import type { LinksPanelProps } from '../types';
import { useLinkForm, type LinkForm } from './useLinkForm';

interface LinkPickerViewModel {
  form: LinkForm;
  target: ObjectHeader | null;
  selectTarget: (target: ObjectHeader) => void;
  clearTarget: () => void;
  resetPicker: () => void;
  addLink: () => void;
}

export function useLinkPickerViewModel(
  { object, ensureStored }: LinksPanelProps,
  onClose: () => void,
): LinkPickerViewModel {
  const { linkService } = useServices();
  const [target, setTarget] = useState<ObjectHeader | null>(null);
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

  function resetPicker(): void {
    setTarget(null);
    form.resetForm();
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

  return { form, target, selectTarget, clearTarget, resetPicker, addLink };
}
