import { useState } from 'react';
import type { ModalProps } from '../../components';

export interface ModalState<Name extends string> {
  openModal: (name: Name) => void;
  getModalProps: (name: Name) => ModalProps;
}

/** Tracks which one of an editor's sheets and dialogs is open. */
export function useModalState<Name extends string>(): ModalState<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);

  return {
    openModal: setOpenName,
    getModalProps: name => ({
      isVisible: openName === name,
      onClose: () => setOpenName(null),
    }),
  };
}
