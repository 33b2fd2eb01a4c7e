import type { ReactElement } from 'react';
import { AppText, useStyles } from '../../../components';
import { createStyles } from './styles/ChoiceLabel.styles';

interface ChoiceLabelProps {
  text: string;
  isSet: boolean;
}

/** The value of a `ListRow` among field rows, in their size and colours. */
export function ChoiceLabel({ text, isSet }: ChoiceLabelProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <AppText
      color={isSet ? 'text' : 'textSecondary'}
      numberOfLines={2}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}
