import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewportCanvas } from '../../../components/skia/ViewportCanvas';
import type { Connector, Shape } from '../../../models/objectTypes/diagram';
import type { RenderContext } from '../rendering/RenderContext';
import type { DiagramViewModel } from '../viewmodel/useDiagramViewModel';
import {
  AnimatedPicture,
  DraftConnectorPicture,
  StaticPicture,
} from './ElementPictures';

function listFollowedShapeIds(element: Shape | Connector): string[] {
  return 'kind' in element ? [element.id] : [element.fromId, element.toId];
}

export function DiagramCanvas({
  viewModel,
}: {
  viewModel: DiagramViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { elements, selection, renderContext, frameTool, connectTool } =
    viewModel;

  function renderElement(
    element: Shape | Connector,
    context: RenderContext,
  ): ReactElement {
    const props = {
      element,
      context,
      isSelected: element.id === selection.connector?.id,
    };
    return selection.shape &&
      listFollowedShapeIds(element).includes(selection.shape.id) ? (
      <AnimatedPicture
        key={element.id}
        {...props}
        selectedFrame={frameTool.selectedFrame}
      />
    ) : (
      <StaticPicture key={element.id} {...props} />
    );
  }

  return (
    <ViewportCanvas
      viewport={viewModel.viewport}
      label={t('diagram.canvasLabel')}
    >
      {renderContext &&
        elements.map(element => renderElement(element, renderContext))}
      {renderContext && viewModel.mode === 'connect' && (
        <DraftConnectorPicture
          draft={connectTool.draft}
          source={selection.shape}
          context={renderContext}
        />
      )}
    </ViewportCanvas>
  );
}
