import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import type { DatePickerProps } from './DatePicker';
import { styles } from './styles/DatePickerSheet.styles';

interface DatePickerSheetProps extends DatePickerProps {
  children: ReactNode;
}

/** Presents an inline date control as a modal. Confirming reports `value`. */
export function DatePickerSheet({
  value,
  confirmLabel,
  cancelLabel,
  accentColor,
  surfaceColor,
  onConfirm,
  onCancel,
  children,
}: DatePickerSheetProps): ReactElement {
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.overlay}>
        <Pressable aria-hidden style={styles.backdrop} onPress={onCancel} />
        <View style={[styles.sheet, { backgroundColor: surfaceColor }]}>
          <View style={styles.actions}>
            <SheetAction
              label={cancelLabel}
              color={accentColor}
              onPress={onCancel}
            />
            <SheetAction
              label={confirmLabel}
              color={accentColor}
              onPress={() => onConfirm(value)}
            />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

interface SheetActionProps {
  label: string;
  color: string;
  onPress(): void;
}

function SheetAction({
  label,
  color,
  onPress,
}: SheetActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.action, pressed && styles.pressedAction]}
      onPress={onPress}
    >
      <Text style={[styles.actionLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}
