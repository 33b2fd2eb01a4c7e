import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DatePickerProps } from '../DatePicker';

/** Android's picker is a native dialog, so this component renders nothing itself. */
export function AndroidDatePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const confirmSelection = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock(),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, selection) => confirmSelection(selection),
      onDismiss: () => cancelSelection(),
      // The owner must unmount this component before the dialog can open again.
      onError: () => cancelSelection(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
