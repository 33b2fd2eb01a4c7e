import { useMemo, useState } from 'react';
import { useTheme } from '../../../components';
import { useFontProvider } from '../../../components/skia/useFontProvider';
import {
  useFrameTool,
  useViewport,
  type FrameTool,
  type ViewportController,
} from '../../../components/viewport';
import { getBounds, getCenter, type Point } from '../../../models/geometry';
import type {
  Connector,
  DiagramBody,
  Shape,
  ShapeKind,
} from '../../../models/objectTypes/diagram';
import { findElementIdAt } from '../../../services/diagrams/hitTesting';
import { layOutConnectors } from '../../../services/diagrams/layOutConnectors';
import {
  findShape,
  GRID_SIZE,
  MIN_SHAPE_SIZE,
} from '../../../services/diagrams/shapes';
import { themes } from '../../../theme';
import type { EditorProps } from '../../EditorProps';
import { useModalState, type ModalState } from '../../shared/useModalState';
import { usePngExport } from '../../shared/usePngExport';
import type { RenderContext } from '../rendering/RenderContext';
import { renderDiagramPng } from '../rendering/renderDiagramPng';
import { useConnectTool, type ConnectTool } from './useConnectTool';
import { useDiagramEdits, type DiagramEdits } from './useDiagramEdits';
import {
  useDiagramSelection,
  type DiagramSelection,
} from './useDiagramSelection';

/** The top part of the viewport, which an open sheet does not cover. */
const UNCOVERED_HEIGHT_FRACTION = 0.35;

/** `shape` is `select` with the shape palette open. */
export type DiagramMode = 'select' | 'shape' | 'connect';
type EditingSheetName = 'text' | 'style' | 'arrange';
export type DiagramSheetName = EditingSheetName | 'list' | 'menu' | 'target';

export interface DiagramViewModel {
  body: DiagramBody;
  /** In drawing order: shapes, then connectors. */
  elements: (Shape | Connector)[];
  mode: DiagramMode;
  viewport: ViewportController;
  /** Null until the fonts have loaded. */
  renderContext: RenderContext | null;
  selection: DiagramSelection;
  edits: DiagramEdits;
  frameTool: FrameTool;
  connectTool: ConnectTool;
  modals: ModalState<DiagramSheetName>;
  changeMode: (mode: DiagramMode) => void;
  addShape: (kind: ShapeKind) => void;
  openEditingSheet: (name: EditingSheetName) => void;
  closeTextSheet: () => void;
  handleTap: (point: Point) => void;
}

export function useDiagramViewModel(
  props: EditorProps<DiagramBody>,
): DiagramViewModel {
  const { body, title } = props.object;
  const theme = useTheme();
  const fontProvider = useFontProvider();
  const renderContext = useMemo(
    () => fontProvider && { theme, fontProvider },
    [fontProvider, theme],
  );
  const connectors = useMemo(() => layOutConnectors(body), [body]);
  const [requestedMode, setMode] = useState<DiagramMode>('select');
  const mode =
    requestedMode === 'connect' && body.shapes.length < 2
      ? 'select'
      : requestedMode;
  const modals: DiagramViewModel['modals'] = useModalState();
  const viewport = useViewport({ contentBounds: getBounds(body.shapes) });
  const selection = useDiagramSelection(body.shapes, connectors, viewport);
  const edits = useDiagramEdits(props, renderContext);
  const connectTool = useConnectTool(body.shapes, connectShapes);
  const frameTool = useFrameTool({
    viewport,
    items: body.shapes,
    selectedId: selection.shape?.id ?? null,
    gridSize: GRID_SIZE,
    minSize: MIN_SHAPE_SIZE,
    onSelect: selection.selectElement,
    onChange: edits.setFrame,
  });

  // A shared image is light in both themes, because it is usually placed on a page.
  usePngExport(
    title,
    fontProvider && body.shapes.length > 0
      ? () => renderDiagramPng(body, { theme: themes.light, fontProvider })
      : null,
  );

  function connectShapes(fromId: string, toId: string): void {
    edits.connectShapes(fromId, toId);
    selection.selectElement(null);
  }

  function openEditingSheet(name: EditingSheetName): void {
    if (selection.frame) {
      viewport.revealFrame(selection.frame, UNCOVERED_HEIGHT_FRACTION);
    }
    modals.openModal(name);
  }

  function addShape(kind: ShapeKind): void {
    // A position on the selected shape is taken, so the new shape goes below it.
    const center = selection.shape
      ? getCenter(selection.shape)
      : viewport.getVisibleCenter();
    selection.revealElement(edits.addShape(kind, center));
    setMode('select');
    if (kind === 'text') {
      modals.openModal('text');
    }
  }

  function closeTextSheet(): void {
    const { shape } = selection;
    // Without text, a text shape would be invisible.
    if (shape?.kind === 'text' && shape.text.trim() === '') {
      edits.discardShape(shape.id);
    }
    props.session.flushDraft();
    modals.getModalProps('text').onClose();
  }

  function handleTap(point: Point): void {
    const elementId = findElementIdAt(
      body,
      point,
      viewport.transform.get().scale,
    );
    const tappedShape = findShape(body, elementId);
    const isSelected =
      elementId === (selection.shape ?? selection.connector)?.id;

    if (mode === 'connect' && tappedShape) {
      if (selection.shape && !isSelected) {
        connectShapes(selection.shape.id, tappedShape.id);
      } else {
        selection.selectElement(isSelected ? null : elementId);
      }
      return;
    }
    setMode('select');
    if (isSelected) {
      openEditingSheet('text');
    } else {
      selection.selectElement(elementId);
    }
  }

  return {
    body,
    elements: [...body.shapes, ...connectors],
    mode,
    viewport,
    renderContext,
    selection,
    edits,
    frameTool,
    connectTool,
    modals,
    changeMode: setMode,
    addShape,
    openEditingSheet,
    closeTextSheet,
    handleTap,
  };
}
