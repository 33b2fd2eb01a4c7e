import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../../components';
import {
  getFrameStyle,
  type FrameItem,
  type FrameTool,
} from '../../../components/viewport';
import { createStyles } from '../styles/LayoutEditor.styles';
import { ItemContent, type ItemContentProps } from './ItemContent';

interface MovableViewProps extends ViewProps {
  item: FrameItem;
  selectedFrame: FrameTool['selectedFrame'];
}

function MovableView({
  item: { id, x, y, w, h },
  selectedFrame,
  style,
  ...viewProps
}: MovableViewProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const frame = selectedFrame.get();
    return getFrameStyle(frame?.id === id ? frame : { x, y, w, h });
  });
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}

interface CanvasItemProps extends ItemContentProps {
  isSelected: boolean;
  /** With it, the item follows a drag on the UI thread, at the cost of one worklet call per frame. */
  selectedFrame?: FrameTool['selectedFrame'];
  onSelect: (itemId: string) => void;
}

function CanvasItemView({
  isSelected,
  selectedFrame,
  onSelect,
  ...contentProps
}: CanvasItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { item, title } = contentProps;
  // The viewport handles touches. These props serve screen readers.
  const viewProps: ViewProps = {
    accessible: true,
    role: 'button',
    'aria-label':
      item.kind === 'text' ? item.text : title || t('objects.untitled'),
    accessibilityState: { selected: isSelected },
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => onSelect(item.id),
    children: <ItemContent {...contentProps} />,
  };

  return selectedFrame ? (
    <MovableView
      {...viewProps}
      item={item}
      selectedFrame={selectedFrame}
      style={styles.item}
    />
  ) : (
    <View {...viewProps} style={[styles.item, getFrameStyle(item)]} />
  );
}

export const CanvasItem = memo(CanvasItemView);
