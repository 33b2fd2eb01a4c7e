import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useWebPage, type WebPageConnection } from '../../../hooks/useWebPage';
import type { Coordinates } from '../../../models/coordinates';
import {
  mapProtocol,
  type PageMessage,
  type PagePin,
} from '../../../webviews/map/protocol';

export type MapGesture = Exclude<PageMessage, { type: 'moveView' }>;

interface MapPageOptions {
  pins: readonly PagePin[];
  selectedPinId?: string | null;
  /** Fits the pins again whenever they change. */
  isAlwaysFitted?: boolean;
  onGesture?: (gesture: MapGesture) => void;
}

export interface MapPageHandle {
  connection: WebPageConnection;
  /** Returns a dragged pin to its position in `pins`, as after a failed save. */
  sendPins: () => void;
  fitPins: () => void;
  changeZoom: (delta: number) => void;
  getCenter: () => Coordinates;
}

/** Keeps the map page's pins current. The page opens with all of them in view. */
export function useMapPage({
  pins,
  selectedPinId = null,
  isAlwaysFitted = false,
  onGesture,
}: MapPageOptions): MapPageHandle {
  const { t } = useTranslation();
  const centerRef = useRef<Coordinates>({ lat: 0, lon: 0 });
  const pagePins = pins.map(({ id, lat, lon, label }) => ({
    id,
    lat,
    lon,
    label,
  }));

  const { connection, sendMessage } = useWebPage(mapProtocol, {
    onReady: () => sendPins(true),
    onMessage: message => {
      if (message.type === 'moveView') {
        centerRef.current = message.center;
      } else {
        onGesture?.(message);
      }
    },
  });

  const sendPins = useLatestCallback((shouldFit: boolean): void => {
    sendMessage({
      type: 'setPins',
      pins: pagePins,
      selectedPinId,
      defaultName: t('map.defaultPinName'),
    });
    if (shouldFit) {
      sendMessage({ type: 'fitPins', isAnimated: false });
    }
  });

  // Compared by value: sending unchanged pins would reset one whose move is being saved.
  const pinsJson = JSON.stringify(pagePins);
  useEffect(() => {
    sendPins(isAlwaysFitted);
  }, [isAlwaysFitted, pinsJson, selectedPinId, sendPins]);

  return {
    connection,
    sendPins: () => sendPins(false),
    fitPins: () => sendMessage({ type: 'fitPins', isAnimated: true }),
    changeZoom: delta => sendMessage({ type: 'changeZoom', delta }),
    getCenter: () => centerRef.current,
  };
}
