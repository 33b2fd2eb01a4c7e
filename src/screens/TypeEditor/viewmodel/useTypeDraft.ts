import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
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
import { SUGGESTED_ICONS } from './iconNames';

export interface TypeDraft {
  /** `name` is the typed text, which may be invalid. */
  details: TypeDetails;
  /** Undefined until a new type has a name or a field. */
  storedType: CustomType | undefined;
  nameError: string | undefined;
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
  const runAction = useActionRunner();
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

  function saveDetails(nextDetails: TypeDetails): Promise<void> {
    const name = getNameError(nextDetails.name)
      ? initialType?.name ??
        createUniqueName(t('typeEditor.untitled'), unavailableNames)
      : nextDetails.name;
    return customTypeService.saveType({ ...nextDetails, name });
  }

  function updateDetails(update: Partial<TypeDetails>): void {
    const nextDetails = { ...details, ...update };
    setDetails(nextDetails);
    if (storedType !== undefined || nextDetails.name !== '') {
      runAction(() => saveDetails(nextDetails));
    }
  }

  return {
    details,
    storedType,
    nameError: getNameError(details.name),
    updateDetails,
    ensureStored: () => saveDetails(details),
  };
}
