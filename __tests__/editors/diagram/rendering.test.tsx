/** @jest-environment <rootDir>/__tests__/support/SkiaEnvironment.js */
import { readFileSync } from 'node:fs';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import {
  layOutShapeText,
  measureRequiredHeight,
} from '../../../src/editors/Diagram/rendering/paragraphs';
import { renderDiagramPng } from '../../../src/editors/Diagram/rendering/renderDiagramPng';
import { themes } from '../../../src/theme';
import { buildShape } from '../../support/diagrams';

const longShape = buildShape('long', 0, 0, {
  text: 'Second firing of the glazed test tiles',
});

function createRenderContext() {
  const bytes = readFileSync(
    require.resolve(
      '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    ),
  );
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(bytes),
  )!;
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, 'Inter');
  return { theme: themes.light, fontProvider };
}

test('text wraps to the width of its shape', () => {
  const paragraph = layOutShapeText(
    { ...longShape, h: 200 },
    createRenderContext(),
  );

  expect(paragraph.getLineMetrics()).toHaveLength(4);
});

test('text is cut to the lines that fit its shape', () => {
  const paragraph = layOutShapeText(longShape, createRenderContext());

  expect(paragraph.getLineMetrics()).toHaveLength(2);
});

test('the required height fits every line and is on the grid', () => {
  expect(measureRequiredHeight(longShape, createRenderContext())).toBe(80);
});

test('text that starts in Hebrew has its final punctuation on the left', () => {
  const paragraph = layOutShapeText(
    { ...longShape, text: 'שלום!' },
    createRenderContext(),
  );

  const [firstLetter] = paragraph.getRectsForRange(0, 1);
  const [punctuation] = paragraph.getRectsForRange(4, 5);

  expect(punctuation.x).toBeLessThan(firstLetter.x);
});

test('the PNG has a shape that is far from the others', () => {
  const shapes = [
    buildShape('near', -2000, 0),
    buildShape('far', 1936, 0, { text: '' }),
  ];

  const bytes = renderDiagramPng({ shapes, edges: [] }, createRenderContext());

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))!;
  const pixel = image.readPixels(4016, 56, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  expect(Array.from(pixel)).toEqual([241, 235, 254, 255]);
});
