import type { TFunction } from 'i18next';
import type { IconName } from '../../../components';
import {
  getShapeTitle,
  type Connector,
  type Shape,
  type ShapeKind,
} from '../../../models/objectTypes/diagram';
import { createExcerpt } from '../../../models/text';

export const SHAPE_ICONS: Record<ShapeKind, IconName> = {
  rectangle: 'rectangle-outline',
  rounded: 'square-rounded-outline',
  ellipse: 'ellipse-outline',
  diamond: 'rhombus-outline',
  text: 'format-text',
};

interface ElementDescription {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function describeElement(
  element: Shape | Connector,
  t: TFunction,
): ElementDescription {
  if ('kind' in element) {
    const icon = SHAPE_ICONS[element.kind];
    const kindName = t(`diagram.kinds.${element.kind}`);
    const title = getShapeTitle(element);
    const detail = createExcerpt(element.text.trim().slice(title.length));
    return title === ''
      ? { icon, title: kindName }
      : { icon, title, subtitle: detail || kindName };
  }
  return {
    icon: 'arrow-right-thin',
    title: t('diagram.connectorName', {
      from: describeElement(element.from, t).title,
      to: describeElement(element.to, t).title,
    }),
    subtitle: element.label || t('diagram.connector'),
  };
}
