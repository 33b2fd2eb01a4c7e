import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelationLabel } from '../../../editors/shared/links/viewmodel/useRelationLabel';
import { useFieldLabelsByObject } from '../../../hooks/useFieldLabels';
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
  const getFieldLabels = useFieldLabelsByObject(
    graph?.nodes.map(node => node.object) ?? [],
  );

  return useMemo(() => {
    if (!graph) {
      return null;
    }
    const objectsById = Object.fromEntries(
      graph.nodes.map(({ id, object }) => [id, object]),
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
          getType(objectsById[edge.fromId].typeId),
          t,
          getFieldLabels(objectsById[edge.fromId]),
        ),
      })),
    );
  }, [getFieldLabels, getType, graph, t]);
}
