import { useState } from 'react';
import type { HostMessage } from '../../../webviews/markdown/protocol';

interface Matches {
  count: number;
  index: number;
}

export interface FindViewModel {
  isOpen: boolean;
  query: string;
  matches: Matches;
  setMatches: (matches: Matches) => void;
  openFind: () => void;
  closeFind: () => void;
  changeQuery: (query: string) => void;
  moveMatch: (step: 1 | -1) => void;
}

export function useFind(
  sendMessage: (message: HostMessage) => void,
): FindViewModel {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [matches, setMatches] = useState({ count: 0, index: 0 });

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    sendMessage({ type: 'find', query: nextQuery });
  }

  return {
    isOpen,
    query,
    matches,
    setMatches,
    changeQuery,
    openFind: () => {
      sendMessage({ type: 'setFocus', hasFocus: false });
      setIsOpen(true);
    },
    closeFind: () => {
      if (isOpen) {
        changeQuery('');
        setIsOpen(false);
      }
    },
    moveMatch: step => sendMessage({ type: 'moveMatch', step }),
  };
}
