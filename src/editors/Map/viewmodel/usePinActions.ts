import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDecimalCoordinates } from '../../../models/coordinates';
import type { MapBody, Pin } from '../../../models/objectTypes/map';
import type { EditActions } from '../../../services/editing/EditActions';
import { parseCoordinates } from '../../../services/places/parseCoordinates';
import {
  buildPin,
  convertPinToLocation,
  removePin,
  savePin,
} from '../../../services/places/pins';
import { useItemForm, type ItemForm } from '../../shared/items/useItemForm';
import { useUndoableUpdate } from '../../shared/items/useUndoableUpdate';
import { useCopyCoordinates } from '../../shared/map/useCopyCoordinates';

export interface PinDraft {
  id: string;
  label: string;
  coordinatesText: string;
}

export interface PinActions {
  form: ItemForm<PinDraft>;
  /** Opens the pin's form, or the location that it stands for. */
  editPin: (pin: Pin) => void;
  listMenuActions: (pin: Pin) => SheetAction[];
}

export function usePinActions(
  session: EditActions<MapBody>,
  selectPin: (pinId: string) => void,
): PinActions {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const copyCoordinates = useCopyCoordinates();
  const updateWithUndo = useUndoableUpdate(session);
  const form = useItemForm<MapBody, PinDraft>({
    session,
    saveItem: (body, { id, label, coordinatesText }) =>
      savePin(body, buildPin(id, parseCoordinates(coordinatesText), label)),
    removeItem: removePin,
    deletedMessage: t('map.pinDeleted'),
    onSaved: ({ id }) => selectPin(id),
  });

  function editPin(pin: Pin): void {
    const { id, label, objectId } = pin;
    if (objectId === null) {
      form.editItem({
        id,
        label,
        coordinatesText: formatDecimalCoordinates(pin),
      });
    } else {
      openScreen('ObjectEditor', { objectId });
    }
  }

  function listMenuActions(pin: Pin): SheetAction[] {
    const hasLocation = pin.objectId !== null;
    const convertAction: SheetAction = {
      icon: 'map-marker-check-outline',
      label: t('map.saveAsLocation'),
      description: t('map.saveAsLocationDescription'),
      onPress: () =>
        runAction(() =>
          session.runTransaction((transaction, map) =>
            convertPinToLocation(transaction, map, pin.id),
          ),
        ),
    };
    return [
      {
        icon: 'pencil-outline',
        label: t(hasLocation ? 'map.openLocation' : 'map.editPin'),
        onPress: () => editPin(pin),
      },
      ...(hasLocation ? [] : [convertAction]),
      {
        icon: 'content-copy',
        label: t('location.copyCoordinates'),
        onPress: () => copyCoordinates(pin),
      },
      {
        icon: 'trash-can-outline',
        label: t('map.deletePin'),
        description: hasLocation
          ? t('map.deleteLocationPinDescription')
          : undefined,
        isDestructive: true,
        onPress: () =>
          updateWithUndo(body => removePin(body, pin.id), t('map.pinDeleted')),
      },
    ];
  }

  return { form, editPin, listMenuActions };
}
