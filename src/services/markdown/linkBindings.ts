import type { MarkdownBody } from '../../models/objectTypes/markdownBody';

// Each of these ends a name, or has another meaning, between `[[` and `]]`.
const RESERVED_CHARACTER_PATTERN = /[[\]|#\\`\s]+/g;

/** Returns the part of `title` that can be a link's name. It may be empty. */
export function sanitizeLinkName(title: string): string {
  return title.replace(RESERVED_CHARACTER_PATTERN, ' ').trim();
}

/** Returns `name`, with a number added when `body` binds it to something other than `objectId`. */
export function chooseLinkTarget(
  body: MarkdownBody,
  name: string,
  objectId: string,
): string {
  const otherLinks = body.links.filter(link => link.objectId !== objectId);
  const reservedTargets = new Set(
    [...otherLinks, ...body.images].map(binding => binding.target),
  );
  let target = name;
  for (let suffix = 2; reservedTargets.has(target); suffix += 1) {
    target = `${name} (${suffix})`;
  }
  return target;
}

export function bindLinkTarget(
  body: MarkdownBody,
  target: string,
  objectId: string,
): MarkdownBody {
  const otherLinks = body.links.filter(link => link.target !== target);
  return { ...body, links: [...otherLinks, { target, objectId }] };
}
