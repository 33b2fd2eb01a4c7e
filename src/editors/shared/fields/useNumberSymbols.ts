import { useMemo } from 'react';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  getNumberSymbols,
  type NumberSymbols,
} from '../../../services/fields/numberText';

export function useNumberSymbols(): NumberSymbols {
  const { deviceLocale } = usePlatform();
  return useMemo(
    () => getNumberSymbols(deviceLocale.getLanguageTag()),
    [deviceLocale],
  );
}
