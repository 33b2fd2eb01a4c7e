import type { TitlesById } from './ObjectTypeDefinition';

/** Returns a Markdown list item for each live member. */
export function listMemberLines(
  memberIds: readonly string[],
  titlesById?: TitlesById,
): string[] {
  return memberIds
    .flatMap(id => titlesById?.get(id) ?? [])
    .map(title => `- ${title}`);
}
