import type { ScoreNote } from '../../models/score/notes';
import { formatPitch, getStep } from '../../models/score/pitches';
import { createElement } from '../createElement';
import type { PageMessage } from './protocol';

/** In CSS pixels. About twice a step's drawn height, so that a finger can choose one precisely. */
const DRAG_DISTANCE_PER_STEP = 12;
/** With less space than this above the note, the pitch label goes below the frame. */
const LABEL_CLEARANCE = 56;

interface Drag {
  note: ScoreNote;
  startY: number;
  stepOffset: number;
}

/** Frames and names the selected note. Dragging the frame changes the note's pitch. */
export class SelectionFrame {
  readonly element = createElement('div', { class: 'selection' });
  private readonly label = createElement('span', { class: 'selection-label' });
  private readonly sendMessage: (message: PageMessage) => void;
  private note: ScoreNote | null = null;
  private drag: Drag | null = null;
  private hasDragged = false;

  constructor(sendMessage: (message: PageMessage) => void) {
    this.sendMessage = sendMessage;
    const { element } = this;
    element.hidden = true;
    element.append(this.label);
    element.addEventListener('pointerdown', event => this.startDrag(event));
    element.addEventListener('pointermove', event => this.updateDrag(event));
    element.addEventListener('lostpointercapture', () => {
      this.drag = null;
    });
    element.addEventListener('click', event => {
      // A short drag also ends in a click, which must not place a note.
      if (this.hasDragged) {
        event.stopPropagation();
      }
    });
  }

  /** `x` and `y` are the centre of the note head, in CSS pixels. */
  showNote(note: ScoreNote, x: number, y: number): void {
    this.note = note;
    this.label.textContent = note.isRest ? '' : formatPitch(note);
    this.label.classList.toggle('below', y < LABEL_CLEARANCE);
    this.element.style.left = `${x}px`;
    this.element.style.top = `${y}px`;
    this.element.hidden = false;
  }

  clearNote(): void {
    this.note = null;
    this.element.hidden = true;
  }

  private startDrag({ clientY, pointerId }: PointerEvent): void {
    this.hasDragged = false;
    this.drag = this.note && {
      note: this.note,
      startY: clientY,
      stepOffset: 0,
    };
    this.element.setPointerCapture(pointerId);
  }

  private updateDrag({ clientY }: PointerEvent): void {
    const { drag } = this;
    if (!drag) {
      return;
    }
    const stepOffset = Math.trunc(
      (drag.startY - clientY) / DRAG_DISTANCE_PER_STEP,
    );
    if (stepOffset !== drag.stepOffset) {
      drag.stepOffset = stepOffset;
      this.hasDragged = true;
      this.sendMessage({
        type: 'drag',
        noteId: drag.note.id,
        step: getStep(drag.note) + stepOffset,
      });
    }
  }
}
