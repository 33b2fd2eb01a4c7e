import type { ReactElement, ReactNode } from 'react';

interface PanelRowProps {
  title: string;
  description: string;
  /** The row's control. */
  children?: ReactNode;
}

export function PanelRow({
  title,
  description,
  children,
}: PanelRowProps): ReactElement {
  return (
    <div className="panel-row">
      <div>
        <h3>{title}</h3>
        <p>{description}</p>
      </div>
      {children}
    </div>
  );
}
