import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { CustomType } from '../../../models/records';
import type { ScreenParamList } from '../../../navigation/types';
import { useTypeDraft, type TypeDraft } from './useTypeDraft';

type TypeEditorModal = 'menu' | 'delete' | 'leave' | null;

export interface TypeEditorViewModel {
  draft: TypeDraft;
  isNew: boolean;
  isMissing: boolean;
  objectCount: number;
  visibleNameError: string | undefined;
  visibleModal: TypeEditorModal;
  showModal: (modal: TypeEditorModal) => void;
  changeName: (name: string) => void;
  goBack: () => void;
  finishEditing: () => void;
  discardAndLeave: () => Promise<void>;
  deleteType: () => Promise<void>;
  /** Navigates if a dialog's action asked for it. iOS cannot remove a screen while it presents a dialog. */
  runPendingNavigation: () => void;
}

export function useTypeEditorViewModel(
  params: ScreenParamList['TypeEditor'],
  allTypes: readonly CustomType[],
): TypeEditorViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openScreen, goBack } = useAppNavigation();
  const { customTypeService } = useServices();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const draft = useTypeDraft(params, allTypes);
  const { details, storedType, nameError, saveError } = draft;
  const { id: typeId, universeId } = details;
  const findUniverse = useUniverseLookup();
  const [isNameTouched, setIsNameTouched] = useState(false);
  const [visibleModal, showModal] = useState<TypeEditorModal>(null);
  const blockedAction = useRef<NavigationAction | null>(null);
  const pendingNavigation = useRef<(() => void) | null>(null);
  const isNew = params.typeId === undefined;

  usePreventRemove(
    saveError !== undefined ||
      (storedType !== undefined && nameError !== undefined),
    ({ data }) => {
      if (pendingNavigation.current !== null) {
        navigation.dispatch(data.action);
        return;
      }
      blockedAction.current = data.action;
      setIsNameTouched(true);
      showModal('leave');
    },
  );

  function changeName(name: string): void {
    setIsNameTouched(true);
    draft.updateDetails({ name });
  }

  function finishEditing(): void {
    setIsNameTouched(true);
    if (nameError === undefined) {
      goBack();
    }
  }

  async function discardAndLeave(): Promise<void> {
    // After a failed save the deletion would fail too, and the user could not leave.
    if (isNew && saveError === undefined) {
      await customTypeService.deleteType(typeId);
    }
    const action = blockedAction.current;
    pendingNavigation.current = action && (() => navigation.dispatch(action));
  }

  async function restoreType(): Promise<void> {
    const { droppedDependencyCount: count } =
      await customTypeService.restoreType(typeId);
    if (count > 0) {
      showSnackbar({ message: t('trash.droppedDependencies', { count }) });
    }
  }

  async function deleteType(): Promise<void> {
    await customTypeService.deleteType(typeId);
    pendingNavigation.current = () => {
      openScreen('UniverseHome', { universeId });
      showSnackbar({
        message: t('typeEditor.deleteType.done', {
          name: storedType?.name ?? '',
        }),
        onUndo: () => runAction(restoreType),
      });
    };
  }

  return {
    draft,
    isNew,
    isMissing: !isNew && storedType?.deletedAt !== null,
    objectCount: findUniverse(universeId)?.typeCounts[typeId] ?? 0,
    visibleNameError: isNameTouched ? nameError : undefined,
    visibleModal,
    showModal,
    changeName,
    goBack,
    finishEditing,
    discardAndLeave,
    deleteType,
    runPendingNavigation: () => pendingNavigation.current?.(),
  };
}
