import { useContext, useLayoutEffect, useMemo } from 'react';
import type { View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import {
  ScrollViewsContext,
  useDragController,
  type ZoneRegistration,
} from './contexts';

type DropZoneOptions = Omit<ZoneRegistration, 'ref' | 'scrollViews'>;

/** Registers a zone with the enclosing `DragArea`. */
export function useDropZone(options: DropZoneOptions): ZoneRegistration {
  const { id, kind, itemOrderKey } = options;
  const { registerZone } = useDragController();
  const ref = useAnimatedRef<View>();
  const scrollViews = useContext(ScrollViewsContext);
  const getItemHeights = useLatestCallback(options.getItemHeights);
  const renderLiftedItem = useLatestCallback(options.renderLiftedItem);

  const zone = useMemo(
    () => ({
      id,
      kind,
      itemOrderKey,
      ref,
      scrollViews,
      getItemHeights,
      renderLiftedItem,
    }),
    [
      id,
      kind,
      itemOrderKey,
      ref,
      scrollViews,
      getItemHeights,
      renderLiftedItem,
    ],
  );
  useLayoutEffect(() => registerZone(zone), [registerZone, zone]);

  return zone;
}
