import { useState } from 'react';
import type { ViewportController } from '../../../components/viewport';
import { useViewportIdle } from '../../../components/viewport/useViewportIdle';
import { useMemberObjects, type MembersById } from '../../../hooks/useMembers';
import { getBounds, getCenter, type Point } from '../../../models/geometry';
import {
  listLayoutMemberIds,
  type LayoutItem,
} from '../../../models/objectTypes/layout';
import type { DataObject } from '../../../models/records';
import { sortByDistance } from '../../../services/layouts/placement';

/** Bounds the bodies in memory and the mounted previews, whatever the size of the layout. */
const MAX_PREVIEW_COUNT = 40;
/** With more cards than this on screen, their titles are too small to read. */
const MAX_TITLE_COUNT = 120;

export interface DetailedItems {
  /** The items that show a preview and can follow a drag. */
  previewedItems: ReadonlySet<LayoutItem>;
  /** The items that show at least a title. Other cards are blank. */
  titledItems: ReadonlySet<LayoutItem>;
  objectsById: MembersById<DataObject> | undefined;
}

/** Chooses the selected item and those nearest to the viewport's centre, and reads their objects. */
export function useDetailedItems(
  items: readonly LayoutItem[],
  selectedId: string | null,
  viewport: ViewportController,
): DetailedItems {
  const [idleCenter, setIdleCenter] = useState<Point | null>(null);
  useViewportIdle(viewport, () =>
    setIdleCenter(viewport.size && viewport.getVisibleCenter()),
  );
  const bounds = getBounds(items);
  // The first layout centres the viewport on the content.
  const center = idleCenter ?? (bounds && getCenter(bounds));
  const sortedItems = center ? sortByDistance(items, center) : [];

  function listNearestItems(maxCount: number): LayoutItem[] {
    return sortedItems.filter(
      ({ id }, index) => index < maxCount || id === selectedId,
    );
  }

  const previewedItems = listNearestItems(MAX_PREVIEW_COUNT);
  const { data: objectsById } = useMemberObjects(
    listLayoutMemberIds(previewedItems),
  );

  return {
    previewedItems: new Set(previewedItems),
    titledItems: new Set(listNearestItems(MAX_TITLE_COUNT)),
    objectsById,
  };
}
