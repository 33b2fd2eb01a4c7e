import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
} from '@shopify/react-native-skia';
import { CANVAS_FONT_FAMILY } from '../../../components/skia/useFontProvider';
import type { Size } from '../../../models/geometry';
import {
  getShapeTitle,
  type Shape,
  type ShapeKind,
} from '../../../models/objectTypes/diagram';
import { GRID_SIZE } from '../../../services/diagrams/shapes';
import type { RenderContext } from './RenderContext';

const FONT_SIZES = {
  small: { title: 12, detail: 10 },
  medium: { title: 14, detail: 12 },
  large: { title: 20, detail: 15 },
};
const LINE_HEIGHT_RATIO = 1.3;
const TEXT_PADDING: Size = { w: 8, h: 4 };
/** The part of a shape's width and height that text can fill. */
const TEXT_AREA_RATIOS: Record<ShapeKind, Size> = {
  rectangle: { w: 1, h: 1 },
  rounded: { w: 0.94, h: 1 },
  ellipse: { w: 0.84, h: 0.72 },
  diamond: { w: 0.7, h: 0.5 },
  text: { w: 1, h: 1 },
};
const LABEL_FONT_SIZE = 12;
const MAX_LABEL_LINE_COUNT = 4;
export const MAX_LABEL_SIZE: Size = {
  w: 144,
  h: MAX_LABEL_LINE_COUNT * LABEL_FONT_SIZE * LINE_HEIGHT_RATIO,
};

interface TextRun {
  text: string;
  color: string;
  fontSize: number;
  weight: FontWeight;
}

/** The first letter decides, as in the Unicode bidirectional algorithm. */
function getTextDirection(text: string): TextDirection {
  'worklet';
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(firstLetter)
    ? TextDirection.RTL
    : TextDirection.LTR;
}

function layOutRuns(
  runs: readonly TextRun[],
  width: number,
  { fontProvider }: RenderContext,
  maxLines?: number,
): SkParagraph {
  'worklet';
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TextAlign.Center,
      textDirection: getTextDirection(runs[0].text),
      // An ellipsis without `maxLines` would limit the paragraph to one line.
      ...(maxLines === undefined ? {} : { maxLines, ellipsis: '…' }),
    },
    fontProvider,
  );
  for (const { text, color, fontSize, weight } of runs) {
    builder.pushStyle({
      color: Skia.Color(color),
      fontFamilies: [CANVAS_FONT_FAMILY],
      fontSize,
      fontStyle: { weight },
      heightMultiplier: LINE_HEIGHT_RATIO,
      halfLeading: true,
    });
    builder.addText(text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}

function listTextRuns(
  shape: Shape,
  { theme: { colors } }: RenderContext,
): TextRun[] {
  'worklet';
  const title = getShapeTitle(shape);
  const fontSizes = FONT_SIZES[shape.style.textSize];
  return [
    {
      text: title,
      color: colors.text,
      fontSize: fontSizes.title,
      weight: FontWeight.SemiBold,
    },
    {
      text: shape.text.trim().slice(title.length),
      color: colors.textSecondary,
      fontSize: fontSizes.detail,
      weight: FontWeight.Normal,
    },
  ];
}

function getTextArea({ kind, w, h }: Shape): Size {
  'worklet';
  const ratios = TEXT_AREA_RATIOS[kind];
  return {
    w: Math.max(1, w * ratios.w - 2 * TEXT_PADDING.w),
    h: h * ratios.h - 2 * TEXT_PADDING.h,
  };
}

/** Wraps the text. When it is taller than the shape, the last line that fits ends with an ellipsis. */
export function layOutShapeText(
  shape: Shape,
  context: RenderContext,
): SkParagraph {
  'worklet';
  const runs = listTextRuns(shape, context);
  const area = getTextArea(shape);
  const paragraph = layOutRuns(runs, area.w, context);
  if (paragraph.getHeight() <= area.h) {
    return paragraph;
  }
  const lineCount = paragraph
    .getLineMetrics()
    .filter(({ baseline, descent }) => baseline + descent <= area.h).length;
  paragraph.dispose();
  return layOutRuns(runs, area.w, context, Math.max(1, lineCount));
}

export function layOutLabel(
  text: string,
  color: string,
  context: RenderContext,
): SkParagraph {
  'worklet';
  const run = {
    text,
    color,
    fontSize: LABEL_FONT_SIZE,
    weight: FontWeight.Normal,
  };
  return layOutRuns([run], MAX_LABEL_SIZE.w, context, MAX_LABEL_LINE_COUNT);
}

/** Returns the smallest height on the grid at which `shape` shows all of its text. */
export function measureRequiredHeight(
  shape: Shape,
  context: RenderContext,
): number {
  const paragraph = layOutRuns(
    listTextRuns(shape, context),
    getTextArea(shape).w,
    context,
  );
  const height =
    (paragraph.getHeight() + 2 * TEXT_PADDING.h) /
    TEXT_AREA_RATIOS[shape.kind].h;
  paragraph.dispose();
  return Math.ceil(height / GRID_SIZE) * GRID_SIZE;
}
