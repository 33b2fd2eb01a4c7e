import { useEffect, useState } from 'react';
import type { ViewportController } from '../../../components/viewport';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { centerFrame, type Frame } from '../../../models/geometry';
import type { Connector, Shape } from '../../../models/objectTypes/diagram';
import { getLabelCenter } from '../../../services/diagrams/routing';

const CONNECTOR_ANCHOR_SIZE = { w: 16, h: 16 };

export interface DiagramSelection {
  shape: Shape | undefined;
  connector: Connector | undefined;
  /** The shape's frame, or a small frame at the connector's label. */
  frame: Frame | null;
  selectElement: (elementId: string | null) => void;
  /** Selects the element and pans to it. */
  revealElement: (elementId: string) => void;
}

/** The selection is empty while its element is missing, as after an undo. */
export function useDiagramSelection(
  shapes: readonly Shape[],
  connectors: readonly Connector[],
  viewport: ViewportController,
): DiagramSelection {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [revealCount, setRevealCount] = useState(0);
  const shape = shapes.find(({ id }) => id === selectedId);
  const connector = connectors.find(({ id }) => id === selectedId);
  const frame = connector
    ? centerFrame(CONNECTOR_ANCHOR_SIZE, getLabelCenter(connector))
    : shape ?? null;
  const panToSelection = useLatestCallback(
    () => frame && viewport.revealFrame(frame),
  );

  // The frame of a new shape is known only after the render that adds it.
  useEffect(() => {
    panToSelection();
  }, [panToSelection, revealCount]);

  return {
    shape,
    connector,
    frame,
    selectElement: setSelectedId,
    revealElement(elementId) {
      setSelectedId(elementId);
      setRevealCount(count => count + 1);
    },
  };
}
