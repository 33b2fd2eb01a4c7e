import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { createStyles } from './styles/ListRow.styles';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

interface ListRowProps
  extends ListRowContentProps,
    Pick<
      PressableProps,
      'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
    > {
  /** Controls sit beside the row's touch target, so screen readers reach them separately. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  leadingControl,
  trailingControl,
  isSelected,
  disabled,
  onPress,
  onLongPress,
  role,
  'aria-label': ariaLabel,
  'aria-checked': ariaChecked,
  'aria-expanded': ariaExpanded,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const bodyStyle = [
    styles.body,
    isTextLarge && styles.wideBody,
    Boolean(leadingControl) && styles.bodyAfterControl,
    Boolean(trailingControl) && styles.bodyBeforeControl,
    disabled && styles.disabled,
  ];
  const content = <ListRowContent {...contentProps} />;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {leadingControl ? (
        <View style={styles.leadingControl}>{leadingControl}</View>
      ) : null}
      {onPress || onLongPress ? (
        <Touchable
          feedback={leadingControl || trailingControl ? 'fade' : 'highlight'}
          role={role}
          aria-label={ariaLabel}
          aria-checked={ariaChecked}
          aria-expanded={ariaExpanded}
          disabled={disabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl ? (
        <View style={styles.trailingControl}>{trailingControl}</View>
      ) : null}
    </View>
  );
}
