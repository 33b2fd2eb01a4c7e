import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  IconButton,
  IconTile,
  ListRow,
  RowList,
  useDeferredAction,
  type ModalProps,
} from '../../../components';
import type { ResolvedPin } from '../../../services/places/pins';
import { describePin, getPinName } from './pinText';

interface PinListSheetProps extends ModalProps {
  pins: readonly ResolvedPin[];
  onSelect: (pinId: string) => void;
  /** Called after the sheet has hidden. */
  onEdit: (pin: ResolvedPin) => void;
}

export function PinListSheet({
  pins,
  onSelect,
  onEdit,
  ...modalProps
}: PinListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function renderRow(pin: ResolvedPin): ReactElement {
    const name = getPinName(pin, t);
    return (
      <ListRow
        leading={
          <IconTile
            icon={pin.location ? 'map-marker-outline' : 'pin-outline'}
            color={pin.location ? 'cyan' : 'slate'}
          />
        }
        title={name}
        subtitle={describePin(pin, t)}
        trailingControl={
          <IconButton
            icon="pencil-outline"
            size={20}
            color="textSecondary"
            label={t('map.editNamedPin', { name })}
            onPress={() => {
              deferAction(() => onEdit(pin));
              modalProps.onClose();
            }}
          />
        }
        onPress={() => {
          onSelect(pin.id);
          modalProps.onClose();
        }}
      />
    );
  }

  return (
    <BottomSheet
      {...modalProps}
      isTall
      isScrollable={false}
      title={t('map.pinCount', { count: pins.length })}
      onHidden={runDeferredAction}
    >
      <RowList items={pins} renderRow={renderRow} />
    </BottomSheet>
  );
}
