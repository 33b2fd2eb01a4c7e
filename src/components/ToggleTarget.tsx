import type { ReactElement, ReactNode } from 'react';
import { createStyles } from './styles/ToggleTarget.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

export interface ToggleProps {
  /** Read by screen readers only. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

interface ToggleTargetProps extends ToggleProps {
  role: 'checkbox' | 'switch';
  children: ReactNode;
}

export function ToggleTarget({
  role,
  label,
  isChecked,
  onChange,
  disabled,
  children,
}: ToggleTargetProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      feedback="fade"
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, disabled && styles.disabled]}
    >
      {children}
    </Touchable>
  );
}
