import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  ListRow,
  RowGroup,
  Switch,
} from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { getTableId } from '../../../models/objectTypes/table';
import { FIELD_KIND_ICONS } from '../../shared/fields/fieldKinds';
import type { CardCell } from '../viewmodel/gridSlots';
import type { GridViewModel } from '../viewmodel/useGridViewModel';

interface CardFieldsSheetProps {
  grid: GridViewModel;
  card: CardCell;
}

export function CardFieldsSheet({
  grid,
  card,
}: CardFieldsSheetProps): ReactElement {
  const { t } = useTranslation();
  const type = useObjectTypes().getType(card.object.typeId);
  const modalProps = grid.getModalProps('fields');
  const shownKeys = card.shownFields.map(field => field.definition.key);
  // The rows of each table have their own fields.
  const sameTypeIds = grid.cards
    .filter(
      ({ object }) =>
        object.typeId === type.id &&
        getTableId(object) === getTableId(card.object),
    )
    .map(({ ref }) => ref);

  function setFieldShown(key: string, isShown: boolean): void {
    const otherKeys = shownKeys.filter(shownKey => shownKey !== key);
    grid.setFieldKeys([card.ref], isShown ? [...otherKeys, key] : otherKeys);
  }

  function applyToType(): void {
    grid.setFieldKeys(sameTypeIds, shownKeys);
    modalProps.onClose();
  }

  return (
    <BottomSheet
      {...modalProps}
      title={t('grid.chooseFields')}
      subtitle={card.object.title}
      footer={
        sameTypeIds.length > 1 && (
          <Button
            variant="tinted"
            label={t('grid.useFieldsForType', { name: type.name })}
            onPress={applyToType}
          />
        )
      }
    >
      <RowGroup inset="icon">
        {card.definitions.map(({ key, label, kind }) => (
          <ListRow
            key={key}
            icon={FIELD_KIND_ICONS[kind]}
            title={label}
            trailingControl={
              <Switch
                label={label}
                isChecked={shownKeys.includes(key)}
                onChange={isShown => setFieldShown(key, isShown)}
              />
            }
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
