import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../../components';
import { usePlatform } from '../../../../hooks/usePlatform';
import type { DatePickerProps } from '../../../../platform/DatePicker';

/** The platform's picker with the app's labels and colours. It is open while it is mounted. */
export function ThemedDatePicker(
  props: Pick<DatePickerProps, 'mode' | 'value' | 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const { colors, colorScheme } = useTheme();

  return (
    <DatePicker
      confirmLabel={t('fields.date.confirm')}
      cancelLabel={t('common.cancel')}
      colorScheme={colorScheme}
      accentColor={colors.primaryStrong}
      surfaceColor={colors.surface}
      {...props}
    />
  );
}
