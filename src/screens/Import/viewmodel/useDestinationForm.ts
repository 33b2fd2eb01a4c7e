import { useState } from 'react';
import { getErrorMessage } from '../../../components';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { UniverseSummary } from '../../../models/universes';
import type { ImportDestination } from '../../../services/import/ImportService';
import { validateUniverseName } from '../../../services/objects/validation';

export const NEW_UNIVERSE_OPTION = 'new';

export interface DestinationForm {
  /** Undefined when the import creates a universe. */
  universe: UniverseSummary | undefined;
  name: string;
  nameError: string | undefined;
  isPickerVisible: boolean;
  setIsPickerVisible: (isVisible: boolean) => void;
  /** Takes a universe's id or `NEW_UNIVERSE_OPTION`. */
  selectOption: (option: string) => void;
  changeName: (name: string) => void;
  /** Returns null, and sets `nameError`, when the name is invalid. */
  validateDestination: () => ImportDestination | null;
}

export function useDestinationForm(
  initialUniverseId: string | undefined,
): DestinationForm {
  const findUniverse = useUniverseLookup();
  const [option, selectOption] = useState(
    initialUniverseId ?? NEW_UNIVERSE_OPTION,
  );
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const universe = findUniverse(option);

  function changeName(newName: string): void {
    setName(newName);
    setNameError(undefined);
  }

  function validateDestination(): ImportDestination | null {
    if (universe !== undefined) {
      return { universeId: universe.id };
    }
    try {
      return { newUniverseName: validateUniverseName(name) };
    } catch (error) {
      setNameError(getErrorMessage(error));
      return null;
    }
  }

  return {
    universe,
    name,
    nameError,
    isPickerVisible,
    setIsPickerVisible,
    selectOption,
    changeName,
    validateDestination,
  };
}
