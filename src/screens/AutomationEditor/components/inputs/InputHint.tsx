import type { ReactElement } from 'react';
import { AppText } from '../../../../components';

export function InputHint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="textSecondary">
      {text}
    </AppText>
  );
}
