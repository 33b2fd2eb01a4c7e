import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import { TypeGrid } from '../../../cards/typeGrid/TypeGrid';
import {
  BottomSheet,
  ListRow,
  PromptDialog,
  RowGroup,
  useDeferredAction,
} from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { useServices } from '../../../hooks/useServices';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import { countCharacters } from '../../../models/text';
import type { MemberSource } from '../../../services/containers/members';

interface AddMemberSheetProps {
  isVisible: boolean;
  title: string;
  /** The container's universe, in which a new member is created. */
  universeId: string;
  /** The container and its members. */
  excludedIds: string[];
  isMultiple?: boolean;
  /** Called after `onClose`, so the caller must keep the target of the addition until then. Resolves to false on failure. */
  onAdd: (source: MemberSource) => Promise<boolean>;
  onClose: () => void;
}

/** Picks existing objects, without the choice of a new one. */
export function ExistingMemberSheet({
  isMultiple = true,
  onAdd,
  ...pickerProps
}: Omit<AddMemberSheetProps, 'universeId'>): ReactElement {
  return (
    <ObjectPickerSheet
      {...pickerProps}
      isMultiple={isMultiple}
      onPick={objects =>
        onAdd({ kind: 'existing', objectIds: objects.map(({ id }) => id) })
      }
    />
  );
}

/** Offers existing objects, or a new object of any type. */
export function AddMemberSheet({
  isVisible,
  universeId,
  onClose,
  ...pickerProps
}: AddMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { objectService } = useServices();
  const { getType } = useObjectTypes();
  const runAction = useActionRunner();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [nextStep, setNextStep] = useState<'picker' | 'title' | null>(null);
  const [typeId, setTypeId] = useState('task');
  const [unsavedTitle, setUnsavedTitle] = useState('');

  function closeWithAction(action: () => void): void {
    deferAction(action);
    onClose();
  }

  async function requestTitle(selectedTypeId: string): Promise<void> {
    function openPrompt(): void {
      setTypeId(selectedTypeId);
      setNextStep('title');
    }
    const canCreate = await runAction(
      () => objectService.assertCanCreateObject(universeId),
      { onUnlock: openPrompt },
    );
    if (canCreate) {
      openPrompt();
    }
  }

  /** Sync or an automation can fill the universe while the user types, so the next prompt restores the title. */
  async function addNewMember(title: string): Promise<void> {
    const isAdded = await pickerProps.onAdd({ kind: 'new', typeId, title });
    setUnsavedTitle(isAdded ? '' : title);
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={pickerProps.title}
        onClose={onClose}
        onHidden={runDeferredAction}
      >
        <RowGroup>
          <ListRow
            icon="magnify"
            title={t('members.addExisting')}
            subtitle={t('members.existingDescription')}
            hasChevron
            onPress={() => closeWithAction(() => setNextStep('picker'))}
          />
        </RowGroup>
        <TypeGrid
          universeId={universeId}
          onSelectType={id => closeWithAction(() => requestTitle(id))}
        />
      </BottomSheet>
      <ExistingMemberSheet
        {...pickerProps}
        isVisible={nextStep === 'picker'}
        onClose={() => setNextStep(null)}
      />
      <PromptDialog
        isVisible={nextStep === 'title'}
        title={getType(typeId).createLabel}
        label={t('members.title')}
        initialValue={unsavedTitle}
        confirmLabel={t('common.add')}
        validate={title =>
          countCharacters(title) > MAX_TITLE_LENGTH
            ? t('storage.titleTooLong', { limit: MAX_TITLE_LENGTH })
            : undefined
        }
        onSubmit={addNewMember}
        onClose={() => setNextStep(null)}
      />
    </>
  );
}
