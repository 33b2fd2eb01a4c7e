import type { ReactElement } from 'react';
import { PanelRow } from './PanelRow';

interface PanelSelectRowProps<Value> {
  title: string;
  description: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function PanelSelectRow<Value>({
  title,
  description,
  options,
  value,
  onChange,
}: PanelSelectRowProps<Value>): ReactElement {
  return (
    <PanelRow title={title} description={description}>
      <select
        aria-label={title}
        value={String(value)}
        onChange={event => onChange(options[event.target.selectedIndex].value)}
      >
        {options.map(option => (
          <option key={option.label} value={String(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </PanelRow>
  );
}
