import {
  useContext,
  useId,
  useImperativeHandle,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { ScrollViewsContext, type ScrollViewRegistration } from './contexts';
import type { Axis } from './types';

interface DragScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

/** A `ScrollView` that scrolls while an item inside it is dragged to an edge. */
export function DragScrollView({
  ref: forwardedRef,
  children,
  onContentSizeChange,
  ...scrollViewProps
}: DragScrollViewProps): ReactElement {
  const id = useId();
  const axis: Axis = scrollViewProps.horizontal ? 'x' : 'y';
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const contentLength = useSharedValue(0);
  const ancestors = useContext(ScrollViewsContext);
  const scrollViews = useMemo(
    () => [...ancestors, { id, axis, ref, offset, contentLength }],
    [ancestors, id, axis, ref, offset, contentLength],
  );
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    forwardedRef,
    () => ref.current,
    [ref],
  );

  const handleScroll = useAnimatedScrollHandler(event => {
    offset.set(event.contentOffset[axis]);
  });
  const handleContentSizeChange = (width: number, height: number): void => {
    contentLength.set(axis === 'x' ? width : height);
    onContentSizeChange?.(width, height);
  };

  return (
    <Animated.ScrollView
      {...scrollViewProps}
      ref={ref}
      onScroll={handleScroll}
      onContentSizeChange={handleContentSizeChange}
    >
      <ScrollViewsContext value={scrollViews}>{children}</ScrollViewsContext>
    </Animated.ScrollView>
  );
}

const NO_SCROLL_VIEWS: ScrollViewRegistration[] = [];

/** Keeps a drag in a modal from scrolling the page that renders the modal. */
export function DragScrollBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ScrollViewsContext value={NO_SCROLL_VIEWS}>{children}</ScrollViewsContext>
  );
}
