import { createContext, useContext, useEffect } from 'react';
import type { ObservableValue } from '../models/ObservableValue';

/** The number of open modals under the provider. iOS cannot present a sibling modal until it is 0. */
export const ModalCountContext = createContext<ObservableValue<number> | null>(
  null,
);

/** Counts the enclosing modal for as long as its content is mounted. */
export function ModalCounter(): null {
  const modalCount = useContext(ModalCountContext);

  useEffect(() => {
    modalCount?.setValue(modalCount.getValue() + 1);
    return () => modalCount?.setValue(modalCount.getValue() - 1);
  }, [modalCount]);

  return null;
}
