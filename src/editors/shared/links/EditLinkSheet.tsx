import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Notice } from '../../../components';
import { RelationChooser } from './RelationChooser';
import {
  useEditLinkViewModel,
  type EditLinkOptions,
} from './viewmodel/useEditLinkViewModel';

export function EditLinkSheet(props: EditLinkOptions): ReactElement {
  const { t } = useTranslation();
  const { form, saveKind, deleteLink } = useEditLinkViewModel(props);
  const { relation, onClose } = props;
  const direction = relation?.direction ?? 'outgoing';
  const title = relation?.object.title || t('objects.untitled');

  return (
    <BottomSheet
      isVisible={relation !== null}
      title={t('links.edit')}
      subtitle={t(direction === 'outgoing' ? 'links.to' : 'links.from', {
        title,
      })}
      onClose={onClose}
      onHidden={form.resetForm}
      footer={
        <>
          {form.error && <Notice tone="error" {...form.error} />}
          <Button
            label={t('common.save')}
            disabled={!form.canSubmit}
            onPress={saveKind}
          />
          <Button
            label={t('links.remove')}
            icon="link-variant-off"
            variant="outlined"
            onPress={deleteLink}
          />
        </>
      }
    >
      <RelationChooser
        direction={direction}
        value={form.selection}
        onChange={form.setSelection}
      />
    </BottomSheet>
  );
}
