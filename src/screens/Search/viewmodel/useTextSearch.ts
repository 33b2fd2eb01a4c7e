import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { Universe } from '../../../models/records';
import type { SearchRequest } from '../../../models/search';
import { useRecentSearches } from './useRecentSearches';

export interface TextSearch {
  request: SearchRequest;
  /** Undefined when the search covers all universes. */
  universe: Universe | undefined;
  inputRef: RefObject<TextInput | null>;
  setRequest: (request: SearchRequest) => void;
  updateRequest: (changes: Partial<SearchRequest>) => void;
  recordSearch: () => void;
}

export function useTextSearch(): TextSearch {
  const [request, setRequest] = useState<SearchRequest>({ text: '' });
  const inputRef = useRef<TextInput>(null);
  const { recordSearch } = useRecentSearches();
  const findUniverse = useUniverseLookup();
  const universe = findUniverse(request.universeId);

  return {
    // A deleted universe no longer filters the search.
    request: { ...request, universeId: universe?.id },
    universe,
    inputRef,
    setRequest,
    updateRequest: changes =>
      setRequest(current => ({ ...current, ...changes })),
    recordSearch: () => recordSearch({ mode: 'text', text: request.text }),
  };
}
