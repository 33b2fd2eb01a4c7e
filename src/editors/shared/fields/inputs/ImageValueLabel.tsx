import type { ReactElement } from 'react';
import { useFieldFormatter } from '../../../../hooks/useFieldFormatter';
import type { ScalarInputProps } from './ValueInputProps';
import { ValueLabel } from './ValueLabel';

/** Names an image value. The field editor cannot choose an image. */
export function ImageValueLabel({
  value,
  align,
}: ScalarInputProps): ReactElement {
  const { formatFieldValue } = useFieldFormatter([value]);
  return <ValueLabel text={formatFieldValue(value)} align={align} />;
}
