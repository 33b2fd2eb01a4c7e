import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, useStyles } from '../../../components';
import { createStyles } from '../styles/form.styles';

interface FormSectionProps {
  label: string;
  /** For a section inside another, such as one cell of a row. */
  isNested?: boolean;
  children: ReactNode;
}

export function FormSection({
  label,
  isNested,
  children,
}: FormSectionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.section, isNested && styles.nestedSection]}
    >
      <AppText
        variant={isNested ? 'secondaryMedium' : 'sectionLabel'}
        color={isNested ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}
