import { addDays, getLocalDay, isDateText } from '../../models/dates';
import { listScalarValues } from '../../models/fields';
import type { ObjectHeader } from '../../models/records';
import { foldText } from '../../models/text';

export const CARD_STATES = ['all', 'notDone', 'dueSoon', 'overdue'] as const;

export interface CardFilter {
  text: string;
  state: (typeof CARD_STATES)[number];
}

const DUE_SOON_DAY_COUNT = 7;

function matchesState(
  { fields: { status, due } }: ObjectHeader,
  state: CardFilter['state'],
  today: string,
): boolean {
  const isDone = status === 'done';
  const isDue = !isDone && typeof due === 'string' && isDateText(due);
  switch (state) {
    case 'all':
      return true;
    case 'notDone':
      return !isDone;
    case 'dueSoon':
      return isDue && getLocalDay(due) <= addDays(today, DUE_SOON_DAY_COUNT);
    case 'overdue':
      return isDue && getLocalDay(due) < today;
  }
}

function matchesWords(card: ObjectHeader, words: readonly string[]): boolean {
  const values = Object.values(card.fields)
    .flatMap(listScalarValues)
    .filter(value => typeof value === 'string' || typeof value === 'number');
  const text = foldText(
    [card.title, card.summary.excerpt, ...values].join(' '),
  );
  return words.every(word => text.includes(word));
}

/** Each word must occur in a card's title, excerpt or field values. `today` is a calendar day. */
export function filterCards<Card extends ObjectHeader>(
  cards: readonly Card[],
  { text, state }: CardFilter,
  today: string,
): Card[] {
  const words = foldText(text).split(/\s+/);
  return cards.filter(
    card => matchesState(card, state, today) && matchesWords(card, words),
  );
}
