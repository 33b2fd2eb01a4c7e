import { i18n } from '../../i18n';
import { MAX_UNIVERSE_NAME_LENGTH } from '../../models/limits';
import { countCharacters } from '../../models/text';

function formatCopyName(name: string, copyNumber: number): string {
  const key =
    copyNumber === 1
      ? 'universes.duplicate.copyName'
      : 'universes.duplicate.numberedCopyName';
  const affixLength = countCharacters(i18n.t(key, { name: '', copyNumber }));
  const truncatedName = Array.from(name)
    .slice(0, MAX_UNIVERSE_NAME_LENGTH - affixLength)
    .join('')
    .trimEnd();
  return i18n.t(key, { name: truncatedName, copyNumber });
}

/** Returns the first unused of "Studio copy", "Studio copy 2" and so on, within the length limit. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
): string {
  let copyNumber = 1;
  while (existingNames.includes(formatCopyName(name, copyNumber))) {
    copyNumber += 1;
  }
  return formatCopyName(name, copyNumber);
}
