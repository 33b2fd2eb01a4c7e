import type { SqlExecutor } from '../../database/SqlExecutor';
import { i18n } from '../../i18n';
import type { ObjectItem } from '../../models/automations/values';
import { listInlineLinks } from '../../models/inlineLinks';
import type { MarkdownBody } from '../../models/objectTypes/markdownBody';
import { foldText } from '../../models/text';
import { ObjectTitleRepository } from '../../repositories/ObjectTitleRepository';
import {
  bindLinkTarget,
  chooseLinkTarget,
  sanitizeLinkName,
} from '../markdown/linkBindings';
import type { ResolvedPart } from './textParts';

type LinkBindings = MarkdownBody['links'];

/** Returns the objects of the value at `index`, if it is between `[[` and `]]`. */
function listEnclosedObjects(
  parts: readonly ResolvedPart[],
  index: number,
): ObjectItem[] {
  const [before, part, after] = [
    parts[index - 1],
    parts[index],
    parts[index + 1],
  ];
  const isEnclosed =
    typeof before === 'string' &&
    before.endsWith('[[') &&
    typeof after === 'string' &&
    after.startsWith(']]');
  return isEnclosed && typeof part !== 'string'
    ? part.filter(item => item.kind === 'object')
    : [];
}

/** Gives each object that is inserted between `[[` and `]]` its own link. Titles are not unique, so it binds by id. */
export function bindInsertedObjects(
  body: MarkdownBody,
  parts: readonly ResolvedPart[],
): { body: MarkdownBody; parts: ResolvedPart[] } {
  const result = { body, parts: [...parts] };
  for (const index of parts.keys()) {
    const targets: string[] = [];
    for (const { id, title } of listEnclosedObjects(parts, index)) {
      const name = sanitizeLinkName(title) || i18n.t('objects.untitled');
      const target = chooseLinkTarget(result.body, name, id);
      result.body = bindLinkTarget(result.body, target, id);
      targets.push(target);
    }
    if (targets.length > 0) {
      result.parts[index] = targets.join(
        `]]${i18n.t('fields.listSeparator')}[[`,
      );
    }
  }
  return result;
}

/** Binds each `[[Name]]` in `text` to the universe's oldest object with that title. */
export async function findTitleBindings(
  sql: SqlExecutor,
  universeId: string,
  text: string,
): Promise<LinkBindings> {
  const wikiLinks = listInlineLinks(text).filter(
    link => link.syntax === 'wiki',
  );
  if (wikiLinks.length === 0) {
    return [];
  }
  const objects = await new ObjectTitleRepository(sql).listUniverseTitles(
    universeId,
  );
  // A Map retains the last value of a key.
  const idsByTitle = new Map(
    objects.reverse().map(({ id, title }) => [foldText(title.trim()), id]),
  );
  return [...new Set(wikiLinks.map(link => link.target))].flatMap(target => {
    const objectId = idsByTitle.get(foldText(target));
    return objectId === undefined ? [] : { target, objectId };
  });
}

/** A name that `body` already binds keeps its object, which may have been renamed. */
export function addMissingBindings(
  body: MarkdownBody,
  bindings: LinkBindings,
): MarkdownBody {
  const boundTargets = new Set(
    [...body.links, ...body.images].map(binding => binding.target),
  );
  const addedLinks = bindings.filter(({ target }) => !boundTargets.has(target));
  return { ...body, links: [...body.links, ...addedLinks] };
}
