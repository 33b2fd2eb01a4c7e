import { Text as DocumentText } from '@codemirror/state';
import { createElement } from '../../createElement';
import type { RenderContext } from '../elements';
import { findMatches, type SearchableView } from '../Finder';
import { BlockRenderer } from './BlockRenderer';

const TEXT_BLOCK_SELECTOR = 'p, h1, h2, h3, h4, h5, h6, th, td, pre';

function listTextNodes(block: Element): Text[] {
  const walker = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) {
    nodes.push(walker.currentNode as Text);
  }
  return nodes;
}

/** Wraps a range of the block's text. It takes one element for each text node that it crosses. */
function markRange(block: Element, from: number, to: number): HTMLElement[] {
  const marks: HTMLElement[] = [];
  let offset = 0;
  for (const node of listTextNodes(block)) {
    const start = Math.max(from - offset, 0);
    const end = Math.min(to - offset, node.length);
    offset += node.length;
    if (start < end) {
      const matchedNode = node.splitText(start);
      const followingNode = matchedNode.splitText(end - start);
      const mark = createElement('mark', {}, [matchedNode]);
      followingNode.before(mark);
      marks.push(mark);
    }
  }
  return marks;
}

export class ReadingView implements SearchableView {
  private readonly article = document.body.appendChild(
    createElement('article'),
  );
  private context: RenderContext | null = null;
  private marksByMatch: HTMLElement[][] = [];

  /** Without a context the view renders nothing. */
  setContext(context: RenderContext | null): void {
    this.context = context;
    this.article.dataset.emptyLabel = context?.labels.empty ?? '';
  }

  renderText(doc: DocumentText): void {
    const blocks = this.context
      ? new BlockRenderer(doc, this.context).renderBlocks()
      : [];
    const fragment = new DocumentFragment();
    blocks.forEach(block => fragment.append(block));
    this.article.replaceChildren(fragment);
  }

  /** Returns the offset of the task's marker. Ticking moves no offset, so nothing else is redrawn. */
  toggleCheckbox(checkbox: HTMLElement): number {
    const isChecked = checkbox.getAttribute('aria-checked') === 'true';
    checkbox.setAttribute('aria-checked', String(!isChecked));
    return Number(checkbox.dataset.markerOffset);
  }

  highlightMatches(query: string): number {
    for (const mark of this.marksByMatch.flat()) {
      mark.replaceWith(...mark.childNodes);
    }
    this.article.normalize();
    const blocks = Array.from(
      this.article.querySelectorAll(TEXT_BLOCK_SELECTOR),
    );
    this.marksByMatch = blocks.flatMap(block => {
      const text = DocumentText.of((block.textContent ?? '').split('\n'));
      return findMatches(text, query).map(({ from, to }) =>
        markRange(block, from, to),
      );
    });
    return this.marksByMatch.length;
  }

  showMatch(index: number): void {
    for (const mark of this.article.querySelectorAll('[aria-current]')) {
      mark.removeAttribute('aria-current');
    }
    const marks = this.marksByMatch[index];
    marks.forEach(mark => mark.setAttribute('aria-current', 'true'));
    marks[0].scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }
}
