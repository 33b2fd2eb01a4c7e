import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar, type IconName } from '../../components';
import { Viewport } from '../../components/viewport';
import type { DrawingBody } from '../../models/objectTypes/drawing';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { BrushPanel } from './components/BrushPanel';
import { DrawingCanvas } from './components/DrawingCanvas';
import { DrawingOverlay } from './components/DrawingOverlay';
import { DRAWING_TOOLS, type DrawingTool } from './viewmodel/useBrushSettings';
import { useDrawingViewModel } from './viewmodel/useDrawingViewModel';

const TOOL_ICONS: Record<DrawingTool, IconName> = {
  pen: 'pen',
  highlighter: 'marker',
  eraser: 'eraser',
};

export function DrawingEditor(props: EditorProps<DrawingBody>): ReactElement {
  const { t } = useTranslation();
  const drawing = useDrawingViewModel(props);
  const toolItems = DRAWING_TOOLS.map(tool => ({
    icon: TOOL_ICONS[tool],
    label: t(`drawing.tools.${tool}`),
    isSelected: tool === drawing.selectedTool,
    onPress: () => drawing.selectTool(tool),
  }));

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<Toolbar items={[...toolItems, drawing.redoAction]} />}
    >
      <Viewport
        viewport={drawing.viewport}
        tool={drawing.viewportTool}
        overlay={<DrawingOverlay drawing={drawing} />}
      >
        <DrawingCanvas drawing={drawing} />
      </Viewport>
      <BrushPanel settings={drawing} />
    </FullScreenLayout>
  );
}
