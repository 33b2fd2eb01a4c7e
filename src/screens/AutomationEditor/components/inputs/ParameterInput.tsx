import type { ReactElement } from 'react';
import type { ParameterKind } from '../../../../models/automations/ParameterDescriptor';
import type { Parameter } from '../../../../models/automations/parameters';
import type { InputProps } from '../../types';
import { CellsInput } from './CellsInput';
import { ChoiceInput } from './ChoiceInput';
import { FieldParameterInput } from './FieldParameterInput';
import { MixedTextInput } from './MixedTextInput';
import { NameInput } from './NameInput';
import { ObjectsInput } from './ObjectsInput';
import { QueryParameterInput } from './QueryParameterInput';
import { ShapesInput } from './ShapesInput';
import { TypedValueInput } from './TypedValueInput';

export function ParameterInput(
  props: InputProps<ParameterKind, Parameter>,
): ReactElement {
  const { descriptor } = props;

  switch (descriptor.kind) {
    case 'objects':
      return <ObjectsInput {...props} descriptor={descriptor} />;
    case 'choice':
    case 'column':
    case 'reference':
    case 'type':
      return <ChoiceInput {...props} />;
    case 'field':
    case 'relation':
      return <NameInput {...props} descriptor={descriptor} />;
    case 'fieldValue':
      return <FieldParameterInput {...props} descriptor={descriptor} />;
    case 'shapes':
      return <ShapesInput {...props} />;
    case 'cells':
      return <CellsInput {...props} descriptor={descriptor} />;
    case 'date':
    case 'number':
      return (
        <TypedValueInput
          {...props}
          field={{ kind: descriptor.kind, options: [] }}
        />
      );
    case 'query':
      return <QueryParameterInput {...props} />;
    case 'text':
      return <MixedTextInput {...props} />;
  }
}
