import type { ComponentType, ReactElement } from 'react';
import type { FieldKind } from '../../../../models/fields';
import { BoolValueInput } from './BoolValueInput';
import { DateValueInput } from './DateValueInput';
import { getInputKind } from './getInputKind';
import { ImageValueInput } from './ImageValueInput';
import { LinkValueInput } from './LinkValueInput';
import { NumberValueInput } from './NumberValueInput';
import { SelectValueInput } from './SelectValueInput';
import { TextValueInput } from './TextValueInput';
import type { ScalarInputProps } from './ValueInputProps';

const INPUT_BY_KIND: Record<FieldKind, ComponentType<ScalarInputProps>> = {
  text: TextValueInput,
  number: NumberValueInput,
  bool: BoolValueInput,
  date: DateValueInput,
  image: ImageValueInput,
  link: LinkValueInput,
  select: SelectValueInput,
};

export function ScalarValueInput(props: ScalarInputProps): ReactElement {
  const Input = INPUT_BY_KIND[getInputKind(props.field.kind, props.value)];
  return <Input {...props} />;
}
