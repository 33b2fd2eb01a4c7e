import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AssetImage } from '../../../cards/images/AssetImage';
import { ObjectPreview } from '../../../cards/ObjectCard';
import { TypeTile } from '../../../cards/TypeTile';
import { AppText, Card, Icon, Touchable, useStyles } from '../../../components';
import { DropCell } from '../../../components/drag';
import { isJsonEqual } from '../../../models/json';
import { DropHint, DropMark } from '../../shared/automations/DropHint';
import { createStyles } from '../styles/SlotView.styles';
import type { GridSlot } from '../viewmodel/gridSlots';
import type { FieldEditing } from '../viewmodel/useFieldEditing';
import { useSlotLabels } from '../viewmodel/useSlotLabels';
import { CardFieldRow } from './CardFieldRow';

/** Minimum heights, as shares of the cell's width. */
const IMAGE_HEIGHT_RATIO = 2 / 3;
const PREVIEW_HEIGHT_RATIO = 1 / 2;

interface SlotViewProps {
  slot: GridSlot;
  /** Says what a drop runs. It applies only to a drag from one of `cardSlotIds`. */
  dropHint: { text: string; cardSlotIds: string[] } | undefined;
  width: number;
  /** Set only on the card that is being typed in. */
  activeFieldId: string | undefined;
  onOpenMenu: (slot: GridSlot) => void;
  onActivateField: FieldEditing['setActiveField'];
  onChangeField: FieldEditing['saveValue'];
}

function SlotContent({
  slot,
  width,
  activeFieldId,
  onOpenMenu,
  onActivateField,
  onChangeField,
}: SlotViewProps): ReactElement {
  const { cell } = slot;
  const styles = useStyles(createStyles);
  const { formatContent, formatLabel } = useSlotLabels();
  const buttonProps = {
    'aria-label': formatLabel(slot),
    onPress: (): void => onOpenMenu(slot),
  };

  switch (cell?.kind) {
    case 'header':
      return (
        <Touchable {...buttonProps} style={styles.header}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
            {cell.text}
          </AppText>
          {cell.detail ? (
            <AppText variant="caption" numberOfLines={2} style={styles.text}>
              {cell.detail}
            </AppText>
          ) : null}
        </Touchable>
      );
    case 'image':
      return (
        <Touchable {...buttonProps} feedback="fade" style={styles.fill}>
          <AssetImage
            assetKey={cell.ref}
            style={[styles.image, { minHeight: width * IMAGE_HEIGHT_RATIO }]}
          />
        </Touchable>
      );
    case 'object':
      return (
        <Card style={styles.card}>
          <Touchable {...buttonProps} feedback="fade" style={styles.cardTitle}>
            <TypeTile typeId={cell.object.typeId} size="small" />
            <AppText
              variant="secondaryStrong"
              numberOfLines={3}
              style={styles.text}
            >
              {formatContent(slot)}
            </AppText>
          </Touchable>
          {cell.definitions.length === 0 && (
            <ObjectPreview
              object={cell.object}
              style={[
                styles.preview,
                { minHeight: width * PREVIEW_HEIGHT_RATIO },
              ]}
            />
          )}
          {cell.shownFields.map(field => (
            <CardFieldRow
              key={field.id}
              field={field}
              isActive={field.id === activeFieldId}
              onActivate={() => onActivateField(field)}
              onChange={(value, isTyping) =>
                onChangeField(field, value, isTyping)
              }
            />
          ))}
        </Card>
      );
    default:
      return (
        <Touchable {...buttonProps} style={styles.empty}>
          <Icon name="plus" color="controlOutline" />
        </Touchable>
      );
  }
}

function Slot(props: SlotViewProps): ReactElement {
  const { slot, dropHint, width, activeFieldId } = props;
  const styles = useStyles(createStyles);
  // A long press in an input selects text, so that card does not drag.
  const itemId = slot.cell && !activeFieldId ? slot.cell.id : null;

  return (
    <View style={{ width }}>
      <DropCell
        id={slot.id}
        itemId={itemId}
        style={styles.fill}
        renderTargetContent={sourceId =>
          dropHint?.cardSlotIds.includes(sourceId) && (
            <DropHint text={dropHint.text} />
          )
        }
      >
        <SlotContent {...props} />
      </DropCell>
      {dropHint && <DropMark label={dropHint.text} style={styles.dropMark} />}
    </View>
  );
}

/** Slots are rebuilt on each render and compared by value, so a keystroke renders one card. */
export const SlotView = memo(
  Slot,
  (
    { slot: previousSlot, dropHint: previousHint, ...previous },
    { slot: nextSlot, dropHint: nextHint, ...next },
  ) =>
    shallowEqual(previous, next) &&
    isJsonEqual(previousSlot, nextSlot) &&
    isJsonEqual(previousHint, nextHint),
);
