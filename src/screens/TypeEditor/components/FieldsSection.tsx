import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  AppText,
  Card,
  ConfirmDialog,
  Divider,
  SectionHeader,
  useStyles,
  type SheetAction,
} from '../../../components';
import { SortableList } from '../../../components/drag';
import { DEFINED_FIELD_KINDS } from '../../../editors/shared/fields/fieldKinds';
import { FieldMenu } from '../../../editors/shared/fields/FieldMenu';
import { NewFieldDialog } from '../../../editors/shared/fields/NewFieldDialog';
import { createStyles } from '../../../editors/shared/fields/styles/SortableRows.styles';
import type { TypeDraft } from '../viewmodel/useTypeDraft';
import { useTypeFieldsViewModel } from '../viewmodel/useTypeFieldsViewModel';
import { FieldDefinitionRow } from './FieldDefinitionRow';
import { SelectOptionsSheet } from '../../../editors/shared/fields/SelectOptionsSheet';

export function FieldsSection({ draft }: { draft: TypeDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useTypeFieldsViewModel(draft);
  const { fields, selectedField, visibleModal, showModal, showFieldModal } =
    viewModel;
  const closeModal = (): void => showModal(null);
  const optionsAction: SheetAction = {
    icon: 'format-list-bulleted',
    label: t('typeEditor.options.edit'),
    onPress: () => showModal('options'),
  };
  const deleteAction: SheetAction = {
    icon: 'trash-can-outline',
    label: t('typeEditor.deleteField.action'),
    isDestructive: true,
    onPress: viewModel.requestDeletion,
  };

  return (
    <>
      <SectionHeader
        label={t('fields.title')}
        detail={
          viewModel.isConverting
            ? t('typeEditor.updating')
            : t('fields.count', { count: fields.length })
        }
      />
      <Card style={styles.card}>
        {fields.length === 0 && (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.hint}
          >
            {t('typeEditor.noFields')}
          </AppText>
        )}
        <SortableList
          items={fields.map(field => ({ ...field, id: field.key }))}
          getItemLabel={field => field.label}
          onMove={viewModel.moveField}
          renderItem={({ item, index, handle, isLifted }) => (
            <FieldDefinitionRow
              field={item}
              handle={handle}
              hasDivider={index > 0 && !isLifted}
              onOpenMenu={() => showFieldModal(item.key, 'menu')}
              onOpenKinds={() => showFieldModal(item.key, 'kind')}
            />
          )}
        />
        <Divider inset={fields.length === 0 ? 'none' : 'icon'} />
        <ActionRow
          inset="icon"
          label={t('fields.add')}
          onPress={() => showModal('add')}
        />
      </Card>
      <NewFieldDialog
        isVisible={visibleModal === 'add'}
        kinds={DEFINED_FIELD_KINDS}
        onSubmit={viewModel.addField}
        onClose={closeModal}
        onHidden={viewModel.showDeferredModal}
      />
      <FieldMenu
        field={selectedField}
        kinds={DEFINED_FIELD_KINDS}
        visibleModal={visibleModal}
        onShowModal={showModal}
        onRename={label =>
          viewModel.changeSelectedField({ action: 'rename', label })
        }
        onChangeKind={viewModel.changeSelectedKind}
        onKindSheetHidden={viewModel.showDeferredModal}
        extraActions={
          selectedField?.kind === 'select'
            ? [optionsAction, deleteAction]
            : [deleteAction]
        }
      />
      <SelectOptionsSheet
        isVisible={visibleModal === 'options'}
        title={selectedField?.label ?? ''}
        options={selectedField?.options ?? []}
        onChange={viewModel.changeSelectedField}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={visibleModal === 'delete'}
        isDestructive
        icon="trash-can-outline"
        title={t('typeEditor.deleteField.title', {
          label: selectedField?.label ?? '',
        })}
        message={t('typeEditor.deleteField.message', {
          count: viewModel.valueCount,
        })}
        confirmLabel={t('common.delete')}
        onConfirm={() => viewModel.changeSelectedField({ action: 'delete' })}
        onClose={closeModal}
      />
    </>
  );
}
