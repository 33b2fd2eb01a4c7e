import type { ReactElement } from 'react';
import { AppText } from '../../../components';

// Larger labels would overlap. Each column has a full description for screen readers.
const MAX_FONT_SCALE = 1.2;

interface ChartLabelProps {
  text: string;
  isEmphasized?: boolean;
}

export function ChartLabel({
  text,
  isEmphasized,
}: ChartLabelProps): ReactElement {
  return (
    <AppText
      aria-hidden
      variant={isEmphasized ? 'captionMedium' : 'caption'}
      color={isEmphasized ? 'text' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}
