import { Keyboard } from 'react-native';
import {
  formatDecimalCoordinates,
  type Coordinates,
} from '../../../models/coordinates';
import { isJsonEqual } from '../../../models/json';
import {
  getCoordinates,
  setCoordinates,
} from '../../../models/objectTypes/location';
import type { TextBody } from '../../../models/objectTypes/textBody';
import { parseCoordinates } from '../../../services/places/parseCoordinates';
import type { EditorProps } from '../../EditorProps';
import { useModalState, type ModalState } from '../../shared/useModalState';

interface LocationViewModel extends ModalState<'picker' | 'text'> {
  coordinates: Coordinates | null;
  coordinatesText: string;
  saveCoordinates: (coordinates: Coordinates | null) => void;
  /** An empty text clears the coordinates. Invalid text throws `UserFacingError`. */
  saveCoordinatesText: (text: string) => void;
}

export function useLocationViewModel({
  object,
  session,
}: EditorProps<TextBody>): LocationViewModel {
  const { openModal, getModalProps } = useModalState<'picker' | 'text'>();
  const coordinates = getCoordinates(object.fields);

  function saveCoordinates(nextCoordinates: Coordinates | null): void {
    session.updateObject(draft => {
      const fields = setCoordinates(draft.fields, nextCoordinates);
      return isJsonEqual(fields, draft.fields) ? draft : { ...draft, fields };
    });
  }

  return {
    getModalProps,
    openModal: name => {
      Keyboard.dismiss();
      openModal(name);
    },
    coordinates,
    coordinatesText: coordinates ? formatDecimalCoordinates(coordinates) : '',
    saveCoordinates,
    saveCoordinatesText: text =>
      saveCoordinates(text === '' ? null : parseCoordinates(text)),
  };
}
