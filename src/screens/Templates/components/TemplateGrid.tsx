import type { ReactElement, ReactNode } from 'react';
import { CardGrid } from '../../../components';

/** Gives two columns on every phone. */
const MIN_CARD_WIDTH = 132;

export function TemplateGrid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <CardGrid minCardWidth={MIN_CARD_WIDTH} maxColumnCount={3} gapSize="md">
      {children}
    </CardGrid>
  );
}
