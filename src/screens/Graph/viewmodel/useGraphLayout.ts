import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelationLabel } from '../../../editors/shared/links/viewmodel/useRelationLabel';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import type { LinkGraph } from '../../../models/graph';
import { createExcerpt } from '../../../models/text';
import {
  layOutGraph,
  type GraphLayout,
} from '../../../services/graph/layOutGraph';

/** Each label reads in the direction of its arrow. */
export function useGraphLayout(
  graph: LinkGraph | null | undefined,
): GraphLayout | null {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();

  return useMemo(() => {
    if (!graph) {
      return null;
    }
    const typesByNodeId = Object.fromEntries(
      graph.nodes.map(({ id, object }) => [id, getType(object.typeId)]),
    );
    return layOutGraph(
      graph.nodes.map(node => ({
        ...node,
        title: createExcerpt(node.object.title) || t('objects.untitled'),
      })),
      graph.edges.map(edge => ({
        ...edge,
        label: formatRelationLabel(
          { ...edge, direction: 'outgoing' },
          typesByNodeId[edge.fromId],
          t,
        ),
      })),
    );
  }, [getType, graph, t]);
}
