import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../components';
import { Viewport } from '../../components/viewport';
import type { DiagramBody } from '../../models/objectTypes/diagram';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { DiagramCanvas } from './components/DiagramCanvas';
import { DiagramOverlay } from './components/DiagramOverlay';
import { DiagramSheets } from './components/DiagramSheets';
import { listToolbarItems } from './viewmodel/diagramActions';
import { useDiagramViewModel } from './viewmodel/useDiagramViewModel';

export function DiagramEditor(props: EditorProps<DiagramBody>): ReactElement {
  const { t } = useTranslation();
  const viewModel = useDiagramViewModel(props);
  const { mode, connectTool, frameTool } = viewModel;

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<Toolbar items={listToolbarItems(viewModel, t)} />}
    >
      <Viewport
        hasGrid
        viewport={viewModel.viewport}
        tool={mode === 'connect' ? connectTool.tool : frameTool.tool}
        onTap={viewModel.handleTap}
        overlay={<DiagramOverlay viewModel={viewModel} />}
      >
        <DiagramCanvas viewModel={viewModel} />
      </Viewport>
      <DiagramSheets viewModel={viewModel} />
    </FullScreenLayout>
  );
}
