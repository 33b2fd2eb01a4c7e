import type { ReactElement } from 'react';
import { Viewport, ViewportLayer } from '../../../components/viewport';
import type {
  GraphLayout,
  GraphLine,
} from '../../../services/graph/layOutGraph';
import type { GraphViewModel } from '../viewmodel/useGraphViewModel';
import { EdgeArrow } from './EdgeArrow';
import { EdgeLabel } from './EdgeLabel';
import { NodeView } from './NodeView';
import { SelectionCard } from './SelectionCard';

interface GraphCanvasProps {
  layout: GraphLayout;
  viewModel: GraphViewModel;
}

function getLineKey({ fromId, toId }: GraphLine): string {
  return `${fromId}/${toId}`;
}

export function GraphCanvas({
  layout: { nodes, lines },
  viewModel,
}: GraphCanvasProps): ReactElement {
  const { viewport, selectedNode } = viewModel;
  const isSelected = ({ from, to }: GraphLine): boolean =>
    from === selectedNode || to === selectedNode;

  return (
    <Viewport
      hasGrid
      viewport={viewport}
      onTap={viewModel.handleTap}
      overlay={
        selectedNode && (
          <SelectionCard
            node={selectedNode}
            onOpen={viewModel.openObject}
            onCenter={viewModel.centerOnObject}
          />
        )
      }
    >
      <ViewportLayer viewport={viewport}>
        {lines.map(line => (
          <EdgeArrow
            key={getLineKey(line)}
            line={line}
            isSelected={isSelected(line)}
          />
        ))}
        {nodes.map(node => (
          <NodeView
            key={node.id}
            node={node}
            isSelected={node === selectedNode}
            onActivate={viewModel.activateNode}
          />
        ))}
        {lines
          .filter(line => !line.isLabelCovered || isSelected(line))
          .map(line => (
            <EdgeLabel
              key={getLineKey(line)}
              line={line}
              isSelected={isSelected(line)}
            />
          ))}
      </ViewportLayer>
    </Viewport>
  );
}
