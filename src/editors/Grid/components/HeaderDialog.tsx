import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog, TextField } from '../../../components';
import type { GridViewModel } from '../viewmodel/useGridViewModel';

export function HeaderDialog({ grid }: { grid: GridViewModel }): ReactElement {
  const { selectedSlot: slot } = grid;
  const { t } = useTranslation();
  const [typedDetail, setTypedDetail] = useState<string | null>(null);
  const header = slot.cell?.kind === 'header' ? slot.cell : undefined;
  const detail = typedDetail ?? header?.detail ?? '';

  return (
    <PromptDialog
      {...grid.getModalProps('header')}
      title={t(header ? 'grid.editHeader' : 'grid.addHeader')}
      label={t('grid.headerText')}
      initialValue={header?.text}
      confirmLabel={t('common.save')}
      canSubmit={text => text !== ''}
      onSubmit={text => grid.saveHeader(slot, text, detail.trim())}
      onHidden={() => setTypedDetail(null)}
    >
      <TextField
        label={t('grid.headerDetail')}
        value={detail}
        onChangeText={setTypedDetail}
      />
    </PromptDialog>
  );
}
