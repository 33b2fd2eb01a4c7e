import { useEffect, useState, type ReactElement } from 'react';
import type { Switches } from '../../../memoryServer/schemas';
import { PanelRow } from '../PanelRow';
import { PanelSection } from '../PanelSection';
import { PanelSelectRow } from '../PanelSelectRow';
import { PanelSwitchRow } from '../PanelSwitchRow';
import { requestDevRoute } from '../requestDevRoute';

const SWITCHES_PATH = '/dev/switches';

const DELAY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 2000, label: '2 s' },
  { value: 25_000, label: '25 s (timeout)' },
];

const REFUSAL_OPTIONS = [
  { value: null, label: 'None' },
  ...[401, 413, 429, 500, 503].map(value => ({ value, label: String(value) })),
];

export function NetworkSection(): ReactElement {
  const [switches, setSwitches] = useState<Switches | null>(null);

  useEffect(() => {
    requestDevRoute<Switches>(SWITCHES_PATH).then(setSwitches);
  }, []);

  async function updateSwitches(data: Partial<Switches>): Promise<void> {
    setSwitches(
      await requestDevRoute<Switches>(SWITCHES_PATH, { method: 'PATCH', data }),
    );
  }

  if (switches === null) {
    return (
      <PanelSection title="Network">
        <PanelRow
          title="Delay, offline and refusal"
          description="Start the preview with npm run dev:memory to use them"
        />
      </PanelSection>
    );
  }
  return (
    <PanelSection title="Network">
      <PanelSwitchRow
        title="Offline"
        description="The server drops every connection"
        isChecked={switches.isOffline}
        onChange={isOffline => updateSwitches({ isOffline })}
      />
      <PanelSelectRow
        title="Delay"
        description="Before each response"
        options={DELAY_OPTIONS}
        value={switches.delayMs}
        onChange={delayMs => updateSwitches({ delayMs })}
      />
      <PanelSelectRow
        title="Refusal"
        description="The status of every response"
        options={REFUSAL_OPTIONS}
        value={switches.refusalStatus}
        onChange={refusalStatus => updateSwitches({ refusalStatus })}
      />
    </PanelSection>
  );
}
