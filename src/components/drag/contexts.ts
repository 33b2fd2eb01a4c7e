import { createContext, useContext, type ReactNode } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type {
  Axis,
  DragStart,
  DropPosition,
  Gap,
  GestureState,
  ZoneLayout,
} from './types';

export interface ScrollViewRegistration {
  id: string;
  axis: Axis;
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  contentLength: SharedValue<number>;
}

/** A zone replaces its registration when its items or their order change. */
export interface ZoneRegistration {
  id: string;
  kind: ZoneLayout['kind'];
  itemOrderKey: string;
  ref: AnimatedRef<View>;
  scrollViews: ScrollViewRegistration[];
  getItemHeights: () => number[];
  renderLiftedItem: (index: number) => ReactNode;
}

export interface DragController {
  areaRef: AnimatedRef<View>;
  /** Null between drags. */
  gesture: SharedValue<GestureState | null>;
  gaps: SharedValue<Gap[]>;
  startDrag: (start: DragStart) => void;
  /** Returns the function that unregisters `zone`. */
  registerZone: (zone: ZoneRegistration) => () => void;
}

export interface ActiveDrag {
  id: number;
  start: DragStart;
  zones: ZoneRegistration[];
  liftedItem: ReactNode;
}

export interface DragSource {
  position: DropPosition;
  itemRef: AnimatedRef<View>;
}

export const ScrollViewsContext = createContext<ScrollViewRegistration[]>([]);
export const DragControllerContext = createContext<DragController | null>(null);
DragControllerContext.displayName = 'DragControllerContext';
export const ActiveDragContext = createContext<ActiveDrag | null>(null);
export const DragSourceContext = createContext<DragSource | null>(null);

export function useDragController(): DragController {
  return useRequiredContext(DragControllerContext);
}

/**
 * Returns null from the render in which the items of `zone` change. The gap
 * therefore unmounts in the commit that shows the new order, without flicker.
 */
export function useActiveDrag(zone: ZoneRegistration): ActiveDrag | null {
  const drag = useContext(ActiveDragContext);
  return drag?.zones.includes(zone) ? drag : null;
}
