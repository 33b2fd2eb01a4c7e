import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, type ModalProps } from '../../../components';
import { FieldsCard } from './FieldsCard';
import type { FieldsBinding } from './useFieldsCardViewModel';

/** The fields of an object whose editor fills the screen. */
export function FieldsSheet({
  definitions,
  values,
  onChange,
  ...sheetProps
}: FieldsBinding & ModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('fields.title')} {...sheetProps}>
      <FieldsCard
        definitions={definitions}
        values={values}
        onChange={onChange}
        onNavigate={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
