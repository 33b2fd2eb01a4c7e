import {
  createContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { useNow } from './useNow';
import { usePlatform } from './usePlatform';
import { useRequiredContext } from './useRequiredContext';

export interface CurrentFormatters extends Formatters {
  /** Milliseconds since the epoch, at most one minute old. */
  now: number;
}

const FormattersContext = createContext<CurrentFormatters | null>(null);
FormattersContext.displayName = 'FormattersContext';

/** All rows share one timer and one set of Intl formatters. */
export function FormattersProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { deviceLocale, clock } = usePlatform();
  const now = useNow();
  const formatters = useMemo(
    () => createFormatters(deviceLocale, clock),
    [deviceLocale, clock],
  );
  const value = useMemo(() => ({ ...formatters, now }), [formatters, now]);

  return <FormattersContext value={value}>{children}</FormattersContext>;
}

/** The caller renders again each minute, so that relative times stay current. */
export function useFormatters(): CurrentFormatters {
  return useRequiredContext(FormattersContext);
}
