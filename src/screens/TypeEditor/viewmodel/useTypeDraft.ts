import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import type { CustomType } from '../../../models/records';
import type { ScreenParamList } from '../../../navigation/types';
import {
  createUniqueName,
  validateName,
} from '../../../services/fields/validateName';
import type { TypeDetails } from '../../../services/types/CustomTypeService';
import { listUnavailableTypeNames } from '../../../services/types/typeNames';
import { describeError } from '../../../store/describeError';
import { SUGGESTED_ICONS } from './iconNames';

export interface TypeDraft {
  /** `name` is the typed text, which may be invalid. */
  details: TypeDetails;
  /** Undefined until a new type has a name or a field. */
  storedType: CustomType | undefined;
  nameError: string | undefined;
  /** Why `details` is not stored. */
  saveError: string | undefined;
  retrySave: () => void;
  updateDetails: (update: Partial<TypeDetails>) => void;
  ensureStored: () => Promise<void>;
}

/** Saves each edit at once. While the typed name is invalid, the type is stored under its initial name. */
export function useTypeDraft(
  { universeId, typeId }: ScreenParamList['TypeEditor'],
  allTypes: readonly CustomType[],
): TypeDraft {
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const { customTypeService } = useServices();
  const [saveError, setSaveError] = useState<string>();
  const [initialType] = useState(allTypes.find(type => type.id === typeId));
  const [details, setDetails] = useState<TypeDetails>(() => ({
    id: typeId ?? idGenerator.createId(),
    universeId,
    name: initialType?.name ?? '',
    icon: initialType?.icon ?? SUGGESTED_ICONS[0],
    color: initialType?.color ?? 'slate',
  }));
  const storedType = allTypes.find(type => type.id === details.id);
  const unavailableNames = listUnavailableTypeNames(details, allTypes);

  function getNameError(name: string): string | undefined {
    if (name === initialType?.name) {
      return undefined;
    }
    try {
      validateName(name, 'type', unavailableNames);
      return undefined;
    } catch (error) {
      return getErrorMessage(error);
    }
  }

  async function saveDetails(nextDetails: TypeDetails): Promise<void> {
    const name = getNameError(nextDetails.name)
      ? initialType?.name ??
        createUniqueName(t('typeEditor.untitled'), unavailableNames)
      : nextDetails.name;
    await customTypeService.saveType({ ...nextDetails, name });
    setSaveError(undefined);
  }

  function startSave(nextDetails: TypeDetails): void {
    saveDetails(nextDetails).catch(error =>
      setSaveError(getErrorMessage(describeError(error))),
    );
  }

  function updateDetails(update: Partial<TypeDetails>): void {
    const nextDetails = { ...details, ...update };
    setDetails(nextDetails);
    if (storedType !== undefined || nextDetails.name !== '') {
      startSave(nextDetails);
    }
  }

  return {
    details,
    storedType,
    nameError: getNameError(details.name),
    saveError,
    retrySave: () => startSave(details),
    updateDetails,
    ensureStored: () => saveDetails(details),
  };
}
