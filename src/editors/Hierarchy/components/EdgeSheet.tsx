import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Notice,
  type ModalProps,
} from '../../../components';
import { DEFAULT_EDGE_KIND } from '../../../models/outline';
import { RelationChooser } from '../../shared/links/RelationChooser';
import { useLinkForm } from '../../shared/links/viewmodel/useLinkForm';
import type { NodeRowData } from '../viewmodel/useNodeRows';

interface EdgeSheetProps extends ModalProps {
  row: NodeRowData | undefined;
  parentRow: NodeRowData | undefined;
  onSave: ((kind: string) => Promise<void>) | undefined;
}

export function EdgeSheet({
  isVisible,
  row,
  parentRow,
  onSave,
  onClose,
}: EdgeSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useLinkForm({
    initialKind: row?.kind ?? DEFAULT_EDGE_KIND,
    fromTitle: parentRow?.title,
    toTitle: row?.title,
  });

  function saveKind(): void {
    form.submitForm(async () => {
      if (form.kind !== row?.kind) {
        await onSave?.(form.kind);
      }
      onClose();
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={row?.title ?? ''}
      subtitle={t('hierarchy.under', { title: parentRow?.title ?? '' })}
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
        </>
      }
    >
      <RelationChooser
        direction="outgoing"
        value={form.selection}
        onChange={form.setSelection}
      />
    </BottomSheet>
  );
}
