import { foldText } from '../../models/text';
import { MAX_DERIVED_OPTION_COUNT } from '../fields/changeFields';

const MAX_REPEATED_OPTION_COUNT = 12;
const MAX_INFERRED_OPTION_LENGTH = 30;

function areValidOptions(options: readonly string[]): boolean {
  return (
    options.every(
      option =>
        option.length <= MAX_INFERRED_OPTION_LENGTH && !option.includes('\n'),
    ) && new Set(options.map(foldText)).size === options.length
  );
}

/** A few short values, which occur at least twice on average. */
export function hasRepeatedOptions(texts: readonly string[]): boolean {
  const options = [...new Set(texts)];
  return (
    options.length > 1 &&
    options.length <= Math.min(MAX_REPEATED_OPTION_COUNT, texts.length / 2) &&
    !options.some(option => /^\d+$/.test(option)) &&
    areValidOptions(options)
  );
}

export function splitOptionList(text: string): string[] {
  return text.split(', ');
}

/** Text can have commas too, so the elements must repeat, or one must also occur by itself. */
export function hasOptionLists(texts: readonly string[]): boolean {
  const lists = texts.map(splitOptionList);
  const options = [...new Set(lists.flat())];
  const wholeTexts = new Set(texts);
  const hasStandaloneElement = lists.some(
    list => list.length > 1 && list.some(option => wholeTexts.has(option)),
  );
  return hasStandaloneElement
    ? options.length <= MAX_DERIVED_OPTION_COUNT && areValidOptions(options)
    : hasRepeatedOptions(lists.flat());
}
