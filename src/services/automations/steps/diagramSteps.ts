import { i18n } from '../../../i18n';
import type { ParameterDescriptor } from '../../../models/automations/ParameterDescriptor';
import {
  SHAPE_BORDERS,
  SHAPE_FILLS,
  TEXT_SIZES,
  type DiagramBody,
  type ShapeStyle,
} from '../../../models/objectTypes/diagram';
import { foldText } from '../../../models/text';
import {
  listShapeIds,
  ShapeNotFoundError,
  styleShape,
} from '../../diagrams/shapes';
import { readBodies, updateObjects } from '../liveObjects';
import type { StepDefinition } from '../StepDefinition';
import { createOptions, describeTypes } from './descriptors';

const STYLE_KEYS = ['fill', 'border', 'textSize'] as const;

const DIAGRAM_INPUT: ParameterDescriptor = {
  key: 'diagram',
  kind: 'objects',
  typeIds: ['diagram'],
  isInput: true,
};

function formatShapeCount(shapeIds: ReadonlySet<string>): string {
  return i18n.t('diagram.shapeCount', { count: shapeIds.size });
}

const getShapeIds: StepDefinition = {
  kind: 'getShapeIds',
  category: 'diagrams',
  ...describeTypes('diagram'),
  parameters: [
    DIAGRAM_INPUT,
    { key: 'filter', kind: 'text', prefix: 'containing', placeholder: 'any' },
  ],
  output: 'shape',
  async runStep(context) {
    const { args } = context;
    const filters = args.hasParameter('filter')
      ? args.listTexts('filter').map(text => foldText(text.trim()))
      : [''];
    const bodies = await readBodies<DiagramBody>(context, 'diagram');
    const shapes = bodies
      .flatMap(body => body.shapes)
      .filter(({ text }) =>
        filters.some(filter => foldText(text).includes(filter)),
      );
    const shapeIds = new Set(shapes.map(shape => shape.id));
    return {
      value: Array.from(shapeIds, id => ({ kind: 'shape', id })),
      summary: formatShapeCount(shapeIds),
    };
  },
};

const styleShapes: StepDefinition = {
  kind: 'styleShapes',
  category: 'diagrams',
  ...describeTypes('diagram'),
  parameters: [
    DIAGRAM_INPUT,
    { key: 'shapes', kind: 'shapes', ownerKey: 'diagram', isInput: true },
    {
      key: 'fill',
      kind: 'choice',
      placeholder: 'unchanged',
      options: createOptions(SHAPE_FILLS, fill =>
        fill === 'none' ? 'diagram.noFill' : `typeEditor.colors.${fill}`,
      ),
    },
    {
      key: 'border',
      kind: 'choice',
      placeholder: 'unchanged',
      options: createOptions(SHAPE_BORDERS, line => `diagram.lines.${line}`),
    },
    {
      key: 'textSize',
      kind: 'choice',
      placeholder: 'unchanged',
      options: createOptions(TEXT_SIZES, size => `diagram.textSizes.${size}`),
    },
  ],
  output: 'object',
  outputOriginKey: 'diagram',
  runStep: ({ args, runWrite }) =>
    runWrite(async transaction => {
      const style: Partial<ShapeStyle> = Object.fromEntries(
        STYLE_KEYS.filter(key => args.hasParameter(key)).map(key => [
          key,
          args.getOption(key),
        ]),
      );
      const shapeIds = new Set(args.listTexts('shapes'));
      const missingIds = new Set(shapeIds);
      const diagrams = await updateObjects<DiagramBody>(
        transaction,
        args.listObjectIds('diagram'),
        diagram => {
          const ids = listShapeIds(diagram.body).filter(id => shapeIds.has(id));
          ids.forEach(id => missingIds.delete(id));
          return {
            ...diagram,
            body: ids.reduce(
              (body, id) => styleShape(body, id, style),
              diagram.body,
            ),
          };
        },
      );
      if (missingIds.size > 0) {
        throw new ShapeNotFoundError([...missingIds][0]);
      }
      return { value: diagrams, summary: formatShapeCount(shapeIds) };
    }),
};

export const DIAGRAM_STEPS = [getShapeIds, styleShapes];
