import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useMembers, type MembersById } from '../../../hooks/useMembers';
import { usePlatform } from '../../../hooks/usePlatform';
import type { Coordinates } from '../../../models/coordinates';
import { listLocationIds, type MapBody } from '../../../models/objectTypes/map';
import type { ObjectHeader } from '../../../models/records';
import {
  addLocationPins,
  buildPin,
  movePin,
  resolvePins,
  savePin,
  type ResolvedPin,
} from '../../../services/places/pins';
import type { EditorProps } from '../../EditorProps';
import {
  useMapPage,
  type MapGesture,
  type MapPageHandle,
} from '../../shared/map/useMapPage';
import { useModalState, type ModalState } from '../../shared/useModalState';
import { usePinActions, type PinActions } from './usePinActions';

export interface MapViewModel
  extends PinActions,
    ModalState<'list' | 'menu' | 'locations'> {
  page: MapPageHandle;
  locationIds: string[];
  locationsQuery: QueryResult<MembersById>;
  pins: ResolvedPin[];
  selectedPin: ResolvedPin | undefined;
  /** Whether the next tap on the map adds a pin. */
  isPlacing: boolean;
  togglePlacing: () => void;
  selectPin: (pinId: string | null) => void;
  openNewPinForm: () => void;
  addLocations: (locations: ObjectHeader[]) => void;
  fitAllPins: () => void;
}

export function useMapViewModel({
  object: { body },
  session,
}: EditorProps<MapBody>): MapViewModel {
  const { idGenerator } = usePlatform();
  const runAction = useActionRunner();
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const [isPlacing, setIsPlacing] = useState(false);
  const locationIds = listLocationIds(body);
  const locationsQuery = useMembers(locationIds);
  const pins = useMemo(
    () => resolvePins(body, locationsQuery.data),
    [body, locationsQuery.data],
  );
  const page = useMapPage({ pins, selectedPinId, onGesture: handleGesture });
  const pinActions = usePinActions(session, selectPin);

  function selectPin(pinId: string | null): void {
    setSelectedPinId(pinId);
    setIsPlacing(false);
  }

  function addPin(coordinates: Coordinates): void {
    const pin = buildPin(idGenerator.createId(), coordinates);
    session.updateBody(current => savePin(current, pin));
    selectPin(pin.id);
  }

  function addLocations(locations: ObjectHeader[]): void {
    session.updateBody(current => {
      const next = addLocationPins(current, locations, page.getCenter(), () =>
        idGenerator.createId(),
      );
      selectPin(next.pins[next.pins.length - 1].id);
      return next;
    });
  }

  async function saveMove(
    pinId: string,
    coordinates: Coordinates,
  ): Promise<void> {
    const isSaved = await runAction(() =>
      session.runTransaction((transaction, map) =>
        movePin(transaction, map, pinId, coordinates),
      ),
    );
    if (!isSaved) {
      page.sendPins();
    }
  }

  function handleGesture(gesture: MapGesture): void {
    Keyboard.dismiss();
    if (gesture.type === 'selectPin') {
      selectPin(gesture.pinId);
    } else if (gesture.type === 'movePin') {
      saveMove(gesture.pinId, gesture.coordinates);
    } else if (gesture.type === 'longPressMap' || isPlacing) {
      addPin(gesture.coordinates);
    } else {
      selectPin(null);
    }
  }

  return {
    ...pinActions,
    ...useModalState(),
    page,
    locationIds,
    locationsQuery,
    pins,
    selectedPin: pins.find(pin => pin.id === selectedPinId),
    isPlacing,
    togglePlacing: () => {
      Keyboard.dismiss();
      setSelectedPinId(null);
      setIsPlacing(!isPlacing);
    },
    selectPin,
    openNewPinForm: () =>
      pinActions.form.addItem({
        id: idGenerator.createId(),
        label: '',
        coordinatesText: '',
      }),
    addLocations,
    fitAllPins: () => {
      selectPin(null);
      page.fitPins();
    },
  };
}
