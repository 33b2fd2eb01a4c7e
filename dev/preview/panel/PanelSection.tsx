import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({
  title,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="panel-card">{children}</div>
    </section>
  );
}
