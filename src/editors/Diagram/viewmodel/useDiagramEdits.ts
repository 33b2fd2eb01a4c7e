import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import type { Frame, Point } from '../../../models/geometry';
import { isJsonEqual } from '../../../models/json';
import type {
  DiagramBody,
  DiagramEdge,
  ShapeKind,
  ShapeStyle,
} from '../../../models/objectTypes/diagram';
import {
  addEdge,
  canConnect,
  createEdge,
  removeEdge,
  reverseEdge,
  updateEdge,
} from '../../../services/diagrams/edges';
import {
  addShape,
  createShape,
  duplicateShape,
  findShape,
  removeShape,
  styleShape,
  updateShape,
} from '../../../services/diagrams/shapes';
import type { EditorProps } from '../../EditorProps';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import { measureRequiredHeight } from '../rendering/paragraphs';
import type { RenderContext } from '../rendering/RenderContext';

export type EdgeStyle = Pick<DiagramEdge, 'line' | 'arrowheads'>;

/** Each method is one undo step. Those that add a shape return its id. */
export interface DiagramEdits {
  addShape: (kind: ShapeKind, center: Point) => string;
  duplicateShape: (shapeId: string) => string;
  setFrame: (shapeId: string, frame: Frame) => void;
  setText: (shapeId: string, text: string) => void;
  styleShape: (shapeId: string, changes: Partial<ShapeStyle>) => void;
  deleteShape: (shapeId: string) => void;
  /** Removes the shape without a snackbar. */
  discardShape: (shapeId: string) => void;
  connectShapes: (fromId: string, toId: string) => void;
  setLabel: (edgeId: string, label: string) => void;
  styleEdge: (edgeId: string, changes: Partial<EdgeStyle>) => void;
  reverseEdge: (edge: DiagramEdge) => void;
  deleteEdge: (edgeId: string) => void;
}

export function useDiagramEdits(
  { object, session }: EditorProps<DiagramBody>,
  renderContext: RenderContext | null,
): DiagramEdits {
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const updateWithUndo = useUndoableUpdate(session);

  /** An update without an effect, such as a drag back to the start, adds no undo step. */
  function updateBody(
    applyUpdate: (body: DiagramBody) => DiagramBody,
    coalesceKey?: string,
  ): void {
    session.updateBody(
      body => {
        const nextBody = applyUpdate(body);
        return isJsonEqual(body, nextBody) ? body : nextBody;
      },
      { coalesceKey },
    );
  }

  function growToFitText(body: DiagramBody, shapeId: string): DiagramBody {
    const shape = findShape(body, shapeId);
    return shape && renderContext
      ? updateShape(body, shapeId, {
          h: Math.max(shape.h, measureRequiredHeight(shape, renderContext)),
        })
      : body;
  }

  return {
    addShape(kind, center) {
      const shape = createShape(idGenerator.createId(), kind, center);
      updateBody(body => addShape(body, shape));
      return shape.id;
    },
    duplicateShape(shapeId) {
      const copyId = idGenerator.createId();
      updateBody(body => duplicateShape(body, shapeId, copyId));
      return copyId;
    },
    setFrame: (shapeId, frame) =>
      updateBody(body => updateShape(body, shapeId, frame)),
    setText: (shapeId, text) =>
      updateBody(
        body => growToFitText(updateShape(body, shapeId, { text }), shapeId),
        `text:${shapeId}`,
      ),
    styleShape: (shapeId, changes) =>
      updateBody(body => {
        const styledBody = styleShape(body, shapeId, changes);
        return changes.textSize
          ? growToFitText(styledBody, shapeId)
          : styledBody;
      }),
    deleteShape: shapeId =>
      updateWithUndo(
        body => removeShape(body, shapeId),
        t('diagram.shapeDeleted'),
      ),
    discardShape: shapeId =>
      updateBody(body => removeShape(body, shapeId), `text:${shapeId}`),
    connectShapes(fromId, toId) {
      if (canConnect(object.body, fromId, toId)) {
        updateBody(body =>
          addEdge(body, createEdge(idGenerator.createId(), fromId, toId)),
        );
      } else {
        showSnackbar({ message: t('diagram.alreadyConnected') });
      }
    },
    setLabel: (edgeId, label) =>
      updateBody(
        body => updateEdge(body, edgeId, { label }),
        `label:${edgeId}`,
      ),
    styleEdge: (edgeId, changes) =>
      updateBody(body => updateEdge(body, edgeId, changes)),
    reverseEdge: edge => updateBody(body => reverseEdge(body, edge)),
    deleteEdge: edgeId =>
      updateWithUndo(
        body => removeEdge(body, edgeId),
        t('diagram.connectorDeleted'),
      ),
  };
}
