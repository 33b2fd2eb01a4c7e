import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  useActiveDrag,
  useDragController,
  type ZoneRegistration,
} from './contexts';
import { getGapFraction } from './dragFrame';
import { DropIndicator } from './DropIndicator';
import type { DropPosition } from './types';

interface SpacerProps extends DropPosition {
  itemHeight: number;
  itemSpacing: number;
  children: ReactNode;
}

function Spacer({
  zoneId,
  index,
  itemHeight,
  itemSpacing,
  children,
}: SpacerProps): ReactElement {
  const { gaps } = useDragController();
  const openHeight = itemHeight + itemSpacing;
  const heightStyle = useAnimatedStyle(() => ({
    height: openHeight * getGapFraction(gaps.get(), { zoneId, index }),
  }));

  return (
    <Animated.View style={heightStyle}>
      <DropIndicator
        zoneId={zoneId}
        index={index}
        style={{ bottom: itemSpacing }}
      >
        {children}
      </DropIndicator>
    </Animated.View>
  );
}

interface ListGapProps {
  zone: ZoneRegistration;
  /** The index of the item below the gap, or the item count for the last gap. */
  nextItemIndex: number;
  itemSpacing: number;
  children: ReactNode;
}

/**
 * Gaps are spacers that exist only during a drag. Transforms on the items could
 * not be reset in the same native commit that reorders them.
 */
export function ListGap({
  zone,
  nextItemIndex,
  itemSpacing,
  children,
}: ListGapProps): ReactElement | null {
  const drag = useActiveDrag(zone);
  if (!drag) {
    return null;
  }
  const { source, itemRect } = drag.start;
  const isBelowSource =
    zone.id === source.zoneId && nextItemIndex > source.index;
  const index = isBelowSource ? nextItemIndex - 1 : nextItemIndex;
  // The gaps above and below the dragged item have the same target index.
  if (isBelowSource && index === source.index) {
    return null;
  }

  return (
    <Spacer
      key={drag.id}
      zoneId={zone.id}
      index={index}
      itemHeight={itemRect.height}
      itemSpacing={itemSpacing}
    >
      {zone.id !== source.zoneId && children}
    </Spacer>
  );
}
