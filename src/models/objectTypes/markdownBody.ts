import { z } from 'zod';
import { listInlineLinks } from '../inlineLinks';
import { extractMarkdownText } from '../markdownText';
import type { BodySummary } from '../records';
import { createExcerpt } from '../text';
import type { BodyDefinition } from './ObjectTypeDefinition';

const EXCERPT_SOURCE_LENGTH = 4000;

/**
 * `text` holds no ids. It names a target, as in `[[Sci-fi]]`, and `links` or
 * `images` binds that name. So a link survives a rename, and the source stays
 * as its author wrote it.
 */
const markdownBodySchema = z.object({
  text: z.string(),
  links: z.array(z.object({ target: z.string(), objectId: z.string() })),
  images: z.array(z.object({ target: z.string(), assetKey: z.string() })),
});

export type MarkdownBody = z.infer<typeof markdownBodySchema>;

function getReferencedIds(body: MarkdownBody): string[] {
  if (body.links.length === 0) {
    return [];
  }
  const usedTargets = new Set(
    listInlineLinks(body.text).map(link => link.target),
  );
  return body.links
    .filter(link => usedTargets.has(link.target))
    .map(link => link.objectId);
}

function getSearchText(body: MarkdownBody): string {
  const { visibleText, linkTargets } = extractMarkdownText(body.text);
  return [visibleText, ...linkTargets].join('\n');
}

function getSummary(body: MarkdownBody): BodySummary {
  const { visibleText } = extractMarkdownText(
    body.text.slice(0, EXCERPT_SOURCE_LENGTH),
  );
  return { excerpt: createExcerpt(visibleText) };
}

export const markdownBodyDefinition: BodyDefinition<MarkdownBody> = {
  bodySchema: markdownBodySchema,
  createBody: () => ({ text: '', links: [], images: [] }),
  getSearchText,
  getSummary,
  convertToMarkdown: body => body.text,
  getReferencedIds,
  remapIds: (body, mapId) => ({
    ...body,
    links: body.links.map(link => ({
      ...link,
      objectId: mapId(link.objectId),
    })),
  }),
  getAssetKeys: body => body.images.map(image => image.assetKey),
};
