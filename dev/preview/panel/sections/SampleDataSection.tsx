import { useState, type ReactElement } from 'react';
import { FreeLimitError } from '../../../../src/models/errors';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelRow } from '../PanelRow';
import { PanelSection } from '../PanelSection';

interface SampleDataSectionProps {
  handle: PreviewHandle;
}

export function SampleDataSection({
  handle,
}: SampleDataSectionProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadSampleData(): Promise<void> {
    try {
      await handle.loadSampleData();
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(
        error instanceof FreeLimitError
          ? 'Over the free limit. Erase the data or switch to the full version.'
          : String(error),
      );
    }
  }

  return (
    <PanelSection title="Sample data">
      <PanelRow
        title="Three universes"
        description={errorMessage ?? 'Studio, Japan trip and Piano practice'}
      >
        <button type="button" onClick={loadSampleData}>
          Load samples
        </button>
      </PanelRow>
    </PanelSection>
  );
}
