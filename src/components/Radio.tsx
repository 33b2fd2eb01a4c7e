import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** The indicator only. The enclosing row has `role="radio"` and handles the press. */
export function Radio({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={isChecked ? 'primary' : 'controlOutline'}
    />
  );
}
