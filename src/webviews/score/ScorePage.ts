import { createElement } from '../createElement';
import { engraveSystem, type EngravedColumn } from './engraveSystem';
import type { HostMessage, PageMessage } from './protocol';
import { resolveTap } from './resolveTap';
import { SelectionFrame } from './SelectionFrame';
import {
  getNoteY,
  getSystemBottom,
  layOutSystems,
  type System,
} from './systems';

/** Systems within this many CSS pixels of the viewport are engraved. */
const OVERSCAN = 600;

interface EngravedSystem {
  /** The serialised `System`. An edit engraves a system again only if this changes. */
  cacheKey: string;
  element: HTMLElement;
  columns: EngravedColumn[];
}

function containsNote({ boxes }: System, noteId: string | null): boolean {
  return boxes.some(({ measure }) =>
    [...measure.treble, ...measure.bass].some(({ chord }) =>
      chord.some(({ id }) => id === noteId),
    ),
  );
}

/** Draws the score that the app sends, and reports gestures. It never edits the score itself. */
export class ScorePage {
  private readonly scroller = createElement('div', { class: 'scroller' });
  private readonly sheet = createElement('div', { class: 'sheet' });
  private readonly hint = createElement('p', { class: 'hint' });
  private readonly engravedSystems = new Map<number, EngravedSystem>();
  private readonly selectionFrame: SelectionFrame;
  private state: HostMessage | null = null;
  private systems: System[] = [];
  private selectedSystemIndex = -1;

  constructor(sendMessage: (message: PageMessage) => void) {
    this.selectionFrame = new SelectionFrame(sendMessage);
    // The glyphs are private-use characters, which a screen reader cannot speak.
    this.sheet.setAttribute('aria-hidden', 'true');
    this.sheet.append(this.selectionFrame.element);
    this.scroller.append(this.sheet, this.hint);
    document.body.append(this.scroller);

    this.scroller.addEventListener('scroll', () =>
      this.engraveVisibleSystems(),
    );
    // Mobile browsers move a click towards a nearby element. The pointer event has the true position.
    let pointerDownEvent: PointerEvent | undefined;
    this.scroller.addEventListener('pointerdown', event => {
      pointerDownEvent = event;
    });
    this.scroller.addEventListener('click', event =>
      sendMessage(this.resolveClick(pointerDownEvent ?? event)),
    );
    new ResizeObserver(() => this.renderScore()).observe(this.scroller);
  }

  showScore(state: HostMessage): void {
    this.state = state;
    this.renderScore();
  }

  private renderScore(): void {
    const pageWidth = this.sheet.clientWidth;
    // The page has no width while another screen covers it.
    if (!this.state || pageWidth === 0) {
      return;
    }
    const { body, selectedId, hint } = this.state;
    this.systems = layOutSystems(body, pageWidth);
    this.selectedSystemIndex = this.systems.findIndex(system =>
      containsNote(system, selectedId),
    );
    const height = getSystemBottom(this.systems[this.systems.length - 1]);
    this.sheet.style.height = `${height}px`;
    this.hint.textContent = hint;

    this.removeSystems(
      (index, { cacheKey }) => cacheKey !== JSON.stringify(this.systems[index]),
    );
    this.engraveVisibleSystems();
    this.showSelection(selectedId);
  }

  private removeSystems(
    shouldRemove: (index: number, engraved: EngravedSystem) => boolean,
  ): void {
    for (const [index, engraved] of this.engravedSystems) {
      if (shouldRemove(index, engraved)) {
        engraved.element.remove();
        this.engravedSystems.delete(index);
      }
    }
  }

  private engraveVisibleSystems(): void {
    const { scrollTop, clientHeight } = this.scroller;
    const isNeeded = (index: number): boolean =>
      index === this.selectedSystemIndex ||
      (getSystemBottom(this.systems[index]) > scrollTop - OVERSCAN &&
        this.systems[index].top < scrollTop + clientHeight + OVERSCAN);

    this.removeSystems(index => !isNeeded(index));
    this.systems.forEach((system, index) => {
      if (isNeeded(index) && !this.engravedSystems.has(index)) {
        const element = createElement('div', { class: 'system' });
        element.style.top = `${system.top}px`;
        this.selectionFrame.element.before(element);
        const columns = engraveSystem(element, system);
        this.engravedSystems.set(index, {
          cacheKey: JSON.stringify(system),
          element,
          columns,
        });
      }
    });
  }

  private showSelection(selectedId: string | null): void {
    this.sheet.querySelector('.selected')?.classList.remove('selected');
    const columns =
      this.engravedSystems.get(this.selectedSystemIndex)?.columns ?? [];
    for (const { segment, staveNote, x } of columns) {
      const note = segment?.chord.find(({ id }) => id === selectedId);
      if (segment && note) {
        const { top, scale } = this.systems[this.selectedSystemIndex];
        const noteHead = staveNote?.noteHeads[segment.chord.indexOf(note)];
        const glyph = segment.chord.length > 1 ? noteHead : staveNote;
        glyph?.getSVGElement()?.classList.add('selected');
        this.selectionFrame.showNote(
          note,
          x * scale,
          top + getNoteY(note) * scale,
        );
        this.scrollToSelection();
        return;
      }
    }
    this.selectionFrame.clearNote();
  }

  private scrollToSelection(): void {
    const { top, bottom } = this.selectionFrame.element.getBoundingClientRect();
    this.scroller.scrollTop +=
      Math.min(0, top) + Math.max(0, bottom - this.scroller.clientHeight);
  }

  private resolveClick({ clientX, clientY }: MouseEvent): PageMessage {
    const y = clientY + this.scroller.scrollTop;
    const index = this.systems.findIndex(system => y < getSystemBottom(system));
    const engraved = this.engravedSystems.get(index);
    if (!engraved || !this.state) {
      return { type: 'select', noteId: null };
    }
    const system = this.systems[index];
    const point = {
      x: clientX / system.scale,
      y: (y - system.top) / system.scale,
    };
    return resolveTap(system, engraved.columns, point, this.state.selectedId);
  }
}
