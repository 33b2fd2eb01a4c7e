import { useEffect, useState } from 'react';
import { useTheme, type QueryResult } from '../../../components';
import {
  useViewport,
  type ViewportController,
} from '../../../components/viewport';
import {
  useModalState,
  type ModalState,
} from '../../../editors/shared/useModalState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { Point } from '../../../models/geometry';
import type { GraphDepth, LinkGraph } from '../../../models/graph';
import type { FullScreenParamList } from '../../../navigation/types';
import type { GraphLayout } from '../../../services/graph/layOutGraph';
import {
  findNodeAt,
  type PlacedNode,
} from '../../../services/graph/nodeGeometry';
import { useGetLinkGraphQuery } from '../../../store/graphApi';
import { useGraphLayout } from './useGraphLayout';

/** The height that a two-line selection card covers at the bottom of the canvas, in points. */
const SELECTION_CARD_HEIGHT = 100;
/** At these scales a title is 10 and 11 points. Two steps rarely fit on a phone, so legibility comes first. */
const MIN_SCALE_BY_DEPTH: Record<GraphDepth, number> = { 1: 0.7, 2: 0.8 };

export interface GraphViewModel extends ModalState<'linkPicker'> {
  query: QueryResult<LinkGraph | null>;
  layout: GraphLayout | null;
  viewport: ViewportController;
  depth: GraphDepth;
  selectedNode: PlacedNode | undefined;
  setDepth: (depth: GraphDepth) => void;
  /** Selects the node, or opens it if it is already selected. */
  activateNode: (nodeId: string) => void;
  handleTap: (point: Point) => void;
  openObject: (objectId: string) => void;
  centerOnObject: (objectId: string) => void;
  goBack: () => void;
}

export function useGraphViewModel(
  params: FullScreenParamList['Graph'],
): GraphViewModel {
  const { sizes, spacing } = useTheme();
  const { openScreen, goBack } = useAppNavigation();
  const [depth, setDepth] = useState<GraphDepth>(params.depth ?? 1);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const modalState = useModalState<'linkPicker'>();
  const query = useGetLinkGraphQuery({ objectId: params.objectId, depth });
  const layout = useGraphLayout(query.data);
  const nodes = layout?.nodes ?? [];
  const viewport = useViewport({
    contentBounds: layout?.bounds ?? null,
    maxScale: 2.5,
    minInitialScale: MIN_SCALE_BY_DEPTH[depth],
    padding: spacing.md,
  });

  // Other changes, such as a new title, keep the user's zoom.
  const resetTransform = useLatestCallback(viewport.resetTransform);
  useEffect(() => resetTransform(), [resetTransform, nodes.length]);

  function openObject(objectId: string): void {
    openScreen('ObjectEditor', { objectId });
  }

  function revealNode({ shapeFrame }: PlacedNode): void {
    if (viewport.size) {
      viewport.revealFrame(
        shapeFrame,
        1 - SELECTION_CARD_HEIGHT / viewport.size.h,
      );
    }
  }

  function activateNode(nodeId: string): void {
    if (nodeId === selectedId) {
      openObject(nodeId);
    } else {
      setSelectedId(nodeId);
    }
  }

  function handleTap(point: Point): void {
    const tolerance = sizes.touchTarget / 2 / viewport.transform.get().scale;
    const node = findNodeAt(nodes, point, tolerance);
    if (node) {
      revealNode(node);
      activateNode(node.id);
    } else {
      setSelectedId(null);
    }
  }

  return {
    ...modalState,
    query,
    layout,
    viewport,
    depth,
    selectedNode: nodes.find(({ id }) => id === selectedId),
    setDepth,
    activateNode,
    handleTap,
    openObject,
    centerOnObject: objectId => openScreen('Graph', { objectId, depth }),
    goBack,
  };
}
