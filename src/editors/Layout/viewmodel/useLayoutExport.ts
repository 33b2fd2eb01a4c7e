import { useState } from 'react';
import type { View } from 'react-native';
import type { IconAction } from '../../../components';
import type { MembersById } from '../../../hooks/useMembers';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import { indexById } from '../../../models/arrays';
import { getBounds, type Frame } from '../../../models/geometry';
import {
  listLayoutMemberIds,
  type LayoutItem,
} from '../../../models/objectTypes/layout';
import type { DataObject } from '../../../models/records';
import { usePngExport } from '../../shared/usePngExport';

export interface ExportContent {
  items: readonly LayoutItem[];
  bounds: Frame;
  objectsById: MembersById<DataObject>;
  /** Receives the view that shows the content, once its previews and images have loaded. */
  onLoaded: (view: View) => void;
  onCancel: () => void;
}

export interface LayoutExport {
  exportAction: IconAction;
  /** The editor mounts an `ExportView` while this is set. */
  exportContent: ExportContent | null;
}

export function useLayoutExport(
  title: string,
  items: readonly LayoutItem[],
): LayoutExport {
  const { viewCapture } = usePlatform();
  const { objectListService } = useServices();
  const [exportContent, setExportContent] = useState<ExportContent | null>(
    null,
  );
  const contentBounds = getBounds(items);

  async function createPng(bounds: Frame): Promise<Uint8Array | null> {
    const objectsById = indexById(
      await objectListService.listObjectsByIds(listLayoutMemberIds(items)),
    );
    try {
      return await new Promise<Uint8Array | null>((resolve, reject) => {
        const onCancel = (): void => resolve(null);
        const loadedView = new Promise<View>(onLoaded =>
          setExportContent({ items, bounds, objectsById, onLoaded, onCancel }),
        );
        loadedView
          .then(view => viewCapture.capturePng(view))
          .then(resolve, reject);
      });
    } finally {
      setExportContent(null);
    }
  }

  const canExport = contentBounds !== null && exportContent === null;
  const exportAction = usePngExport(
    title,
    canExport ? () => createPng(contentBounds) : null,
  );
  return { exportAction, exportContent };
}
