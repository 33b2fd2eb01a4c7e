import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { IconAction } from '../../../components';
import { renderPng } from '../../../components/skia/renderPng';
import {
  useViewport,
  type ViewportController,
  type ViewportTool,
} from '../../../components/viewport';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePlatform } from '../../../hooks/usePlatform';
import type { Frame, Point } from '../../../models/geometry';
import type { DrawingBody, Stroke } from '../../../models/objectTypes/drawing';
import { getDrawingBounds } from '../../../services/drawings/strokeGeometry';
import { addStroke, createStroke } from '../../../services/drawings/strokes';
import { themes } from '../../../theme';
import type { EditorProps } from '../../EditorProps';
import { usePngExport } from '../../shared/usePngExport';
import { useRedoAction } from '../../shared/useRedoAction';
import { drawStrokes } from '../drawStrokes';
import { useBrushSettings, type BrushSettings } from './useBrushSettings';
import { useEraserTool, type EraserToolState } from './useEraserTool';
import { useInkTool, type InkToolState } from './useInkTool';

export interface DrawingViewModel extends BrushSettings {
  viewport: ViewportController;
  viewportTool: ViewportTool;
  strokes: Stroke[];
  livePathData: InkToolState['livePathData'];
  eraserPosition: EraserToolState['position'];
  redoAction: IconAction;
}

/** Uses the light theme whatever the app's theme is, so that the file prints well. */
function renderDrawing(strokes: readonly Stroke[], bounds: Frame): Uint8Array {
  return renderPng(bounds, themes.light.colors.surface, canvas =>
    drawStrokes(canvas, strokes, themes.light),
  );
}

export function useDrawingViewModel(
  props: EditorProps<DrawingBody>,
): DrawingViewModel {
  const { object, session } = props;
  const { strokes } = object.body;
  const { idGenerator } = usePlatform();
  const runAction = useActionRunner();
  const settings = useBrushSettings();
  const contentBounds = useMemo(() => getDrawingBounds(strokes), [strokes]);
  const viewport = useViewport({ contentBounds });
  const ink = useInkTool(viewport, saveStroke);
  const eraser = useEraserTool(props, viewport);
  const redoAction = useRedoAction(session);
  usePngExport(
    object.title,
    contentBounds && (() => renderDrawing(strokes, contentBounds)),
  );

  function saveStroke(touchPoints: Point[]): void {
    Keyboard.dismiss();
    const stroke = createStroke(
      idGenerator.createId(),
      settings.brush,
      touchPoints,
      viewport.transform.get().scale,
    );
    runAction(async () => session.updateBody(body => addStroke(body, stroke)));
  }

  return {
    ...settings,
    viewport,
    viewportTool: settings.selectedTool === 'eraser' ? eraser.tool : ink.tool,
    strokes: eraser.remainingStrokes,
    livePathData: ink.livePathData,
    eraserPosition: eraser.position,
    redoAction,
  };
}
