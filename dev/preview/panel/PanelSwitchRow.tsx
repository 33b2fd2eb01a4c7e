import type { ReactElement } from 'react';
import { PanelRow } from './PanelRow';

interface PanelSwitchRowProps {
  title: string;
  description: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function PanelSwitchRow({
  title,
  description,
  isChecked,
  onChange,
}: PanelSwitchRowProps): ReactElement {
  return (
    <PanelRow title={title} description={description}>
      <input
        type="checkbox"
        role="switch"
        aria-label={title}
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </PanelRow>
  );
}
