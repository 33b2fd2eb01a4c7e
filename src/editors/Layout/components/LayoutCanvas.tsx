import type { ReactElement } from 'react';
import { Viewport, ViewportLayer } from '../../../components/viewport';
import type { LayoutItem } from '../../../models/objectTypes/layout';
import { useDetailedItems } from '../viewmodel/useDetailedItems';
import type { LayoutViewModel } from '../viewmodel/useLayoutViewModel';
import { CanvasItem } from './CanvasItem';
import { LayoutOverlay } from './LayoutOverlay';

export function LayoutCanvas({
  layout,
}: {
  layout: LayoutViewModel;
}): ReactElement {
  const { items, members, viewport, frameTool } = layout;
  const selectedId = layout.selectedItem?.id ?? null;
  const { previewedItems, titledItems, objectsById } = useDetailedItems(
    items,
    selectedId,
    viewport,
  );

  function renderItem(item: LayoutItem): ReactElement {
    const member =
      item.kind === 'object' ? members.data?.get(item.objId) : undefined;
    return (
      <CanvasItem
        key={item.id}
        item={item}
        typeId={titledItems.has(item) ? member?.typeId : undefined}
        title={member?.title}
        object={member && objectsById?.get(member.id)}
        isSelected={item.id === selectedId}
        selectedFrame={
          previewedItems.has(item) ? frameTool.selectedFrame : undefined
        }
        onSelect={layout.selectItem}
      />
    );
  }

  return (
    <Viewport
      hasGrid
      viewport={viewport}
      tool={layout.mode === 'select' ? frameTool.tool : undefined}
      onTap={layout.handleTap}
      overlay={<LayoutOverlay layout={layout} />}
    >
      <ViewportLayer viewport={viewport}>{items.map(renderItem)}</ViewportLayer>
    </Viewport>
  );
}
