import { SearchCursor } from '@codemirror/search';
import type { Text } from '@codemirror/state';
import { foldText } from '../../models/text';
import type { SendToHost } from './protocol';
import type { TextRange } from './syntax';

export interface SearchableView {
  /** Returns the number of matches. An empty query removes the highlights. */
  highlightMatches(query: string): number;
  showMatch(index: number): void;
}

/** Ignores case and accents, as the app's search does. */
export function findMatches(doc: Text, query: string): TextRange[] {
  const matches: TextRange[] = [];
  if (foldText(query) !== '') {
    const cursor = new SearchCursor(doc, query, 0, doc.length, foldText);
    while (!cursor.next().done) {
      matches.push({ from: cursor.value.from, to: cursor.value.to });
    }
  }
  return matches;
}

/** Tracks the query and the current match, in whichever view is shown. */
export class Finder {
  private readonly getView: () => SearchableView;
  private readonly sendMessage: SendToHost;
  private query = '';
  private count = 0;
  private index = 0;

  constructor(getView: () => SearchableView, sendMessage: SendToHost) {
    this.getView = getView;
    this.sendMessage = sendMessage;
  }

  setQuery(query: string): void {
    this.query = query;
    this.index = 0;
    this.refreshMatches();
  }

  refreshMatches(): void {
    this.count = this.getView().highlightMatches(this.query);
    this.moveMatch(0);
  }

  /** Wraps around at both ends. */
  moveMatch(step: number): void {
    const { count } = this;
    if (count > 0) {
      this.index = (this.index + step + count) % count;
      this.getView().showMatch(this.index);
    }
    this.sendMessage({ type: 'matchesChanged', count, index: this.index });
  }
}
