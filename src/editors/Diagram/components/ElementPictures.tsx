import {
  createPicture,
  Picture,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { FrameItem, FrameTool } from '../../../components/viewport';
import { expandFrame, mergeFrames, type Frame } from '../../../models/geometry';
import { isJsonEqual } from '../../../models/json';
import type { Connector, Shape } from '../../../models/objectTypes/diagram';
import {
  drawConnector,
  drawHighlight,
  drawShape,
} from '../rendering/drawElements';
import { MAX_LABEL_SIZE } from '../rendering/paragraphs';
import type { RenderContext } from '../rendering/RenderContext';
import type { ConnectTool } from '../viewmodel/useConnectTool';

interface ElementProps {
  element: Shape | Connector;
  isSelected: boolean;
  context: RenderContext;
}

/** Skia skips a picture whose bounds are off screen. The margin covers strokes and labels. */
function recordPicture(
  frame: Frame,
  drawContent: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  const { x, y, w, h } = expandFrame(frame, MAX_LABEL_SIZE.w);
  return createPicture(drawContent, { x, y, width: w, height: h });
}

function applyFrame(shape: Shape, frame: FrameItem | null): Shape {
  'worklet';
  return frame?.id === shape.id ? { ...shape, ...frame } : shape;
}

function recordElement(
  { element, isSelected, context }: ElementProps,
  selectedFrame: FrameItem | null,
): SkPicture {
  'worklet';
  if ('kind' in element) {
    const shape = applyFrame(element, selectedFrame);
    return recordPicture(shape, canvas => drawShape(canvas, shape, context));
  }
  const from = applyFrame(element.from, selectedFrame);
  const to = applyFrame(element.to, selectedFrame);
  return recordPicture(mergeFrames(from, to), canvas =>
    drawConnector(canvas, { ...element, from, to }, context, isSelected),
  );
}

function StaticPictureView(props: ElementProps): ReactElement {
  return <Picture picture={recordElement(props, null)} />;
}

/** Compares by value, because a save replaces every element with an equal copy. */
export const StaticPicture = memo(
  StaticPictureView,
  (previous, next) =>
    previous.context === next.context &&
    previous.isSelected === next.isSelected &&
    isJsonEqual(previous.element, next.element),
);

/** The selected shape or one of its connectors. It follows `selectedFrame` on the UI thread. */
export function AnimatedPicture({
  element,
  isSelected,
  context,
  selectedFrame,
}: ElementProps & Pick<FrameTool, 'selectedFrame'>): ReactElement {
  const picture = useDerivedValue(() =>
    recordElement({ element, isSelected, context }, selectedFrame.get()),
  );
  return <Picture picture={picture} />;
}

interface DraftPictureProps extends Pick<ConnectTool, 'draft'> {
  /** The shape that was tapped first, when connecting by two taps. */
  source: Shape | undefined;
  context: RenderContext;
}

export function DraftConnectorPicture({
  draft,
  source,
  context,
}: DraftPictureProps): ReactElement {
  const picture = useDerivedValue(() => {
    const ends = draft.get();
    return createPicture(canvas => {
      if (ends !== null) {
        const { from, point } = ends;
        const to = ends.to ?? {
          kind: 'rectangle' as const,
          ...point,
          w: 1,
          h: 1,
        };
        drawConnector(
          canvas,
          {
            from,
            to,
            hasOpposite: false,
            label: '',
            line: ends.to ? 'solid' : 'dashed',
            arrowheads: 'end',
          },
          context,
          true,
        );
        drawHighlight(canvas, from, context);
        if (ends.to) {
          drawHighlight(canvas, ends.to, context);
        }
      } else if (source !== undefined) {
        drawHighlight(canvas, source, context);
      }
    });
  });
  return <Picture picture={picture} />;
}
