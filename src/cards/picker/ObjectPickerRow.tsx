import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, HighlightedText, ListRow, Radio } from '../../components';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import { joinDetails } from '../joinDetails';
import { getRowDefinition } from '../rows';
import { TypeTile } from '../TypeTile';
import { useObjectSummary } from '../useObjectSummary';
import type { PickerOption } from './useObjectPickerViewModel';

export type SelectionIndicator = 'none' | 'radio' | 'checkbox';

interface ObjectPickerRowProps {
  option: PickerOption;
  indicator: SelectionIndicator;
  isSelected: boolean;
  onPress: () => void;
}

export function ObjectPickerRow({
  option,
  indicator,
  isSelected,
  onPress,
}: ObjectPickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const { object, titleRanges, universeName } = option;
  const title = object.title || t('objects.untitled');
  const summary = useObjectSummary(object);
  const subtitle = joinDetails([
    getType(object.typeId).name,
    universeName,
    getRowDefinition(object.typeId).hasRepeatedTitles ? summary : undefined,
  ]);
  const isRadio = indicator === 'radio';

  return (
    <ListRow
      role={isRadio ? 'radio' : 'button'}
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isRadio ? isSelected : undefined}
      leading={<TypeTile typeId={object.typeId} />}
      title={<HighlightedText text={title} ranges={titleRanges} />}
      subtitle={subtitle}
      indicator={isRadio && <Radio isChecked={isSelected} />}
      trailingControl={
        indicator === 'checkbox' && (
          <Checkbox label={title} isChecked={isSelected} onChange={onPress} />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
