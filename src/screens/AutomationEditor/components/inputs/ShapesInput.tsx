import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleElement } from '../../../../models/arrays';
import {
  createFixedParameter,
  listFixedStrings,
} from '../../../../models/automations/parameters';
import type { InputProps } from '../../types';
import { listReferenceOptions } from '../../viewmodel/references';
import { useFixedOptions } from '../../viewmodel/useFixedOptions';
import { InputHint } from './InputHint';
import { OptionChips } from './OptionChips';

export function ShapesInput(props: InputProps): ReactElement {
  const { t } = useTranslation();
  const shapes = useFixedOptions(props);
  // The next choice drops deleted shapes, which have no chip to deselect.
  const selectedIds = listFixedStrings(props.parameter).filter(id =>
    shapes.some(({ value }) => value === id),
  );
  const options = [
    ...listReferenceOptions(props),
    ...shapes.map(({ value: id, label }) => ({
      id,
      label,
      isSelected: selectedIds.includes(id),
      onSelect: () =>
        props.onChange(createFixedParameter(toggleElement(selectedIds, id))),
    })),
  ];

  return options.length === 0 ? (
    <InputHint text={t('automationEditor.noOptions.shapes')} />
  ) : (
    <OptionChips role="checkbox" options={options} />
  );
}
