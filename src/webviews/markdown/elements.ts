import { createElement } from '../createElement';
import type { ImageLoader } from './ImageLoader';
import type { ImageLink, LinkResolver, ObjectLink } from './links';
import type { PageOptions } from './protocol';

/** What both views need to draw links, images and tasks. */
export interface RenderContext {
  labels: PageOptions['labels'];
  linkResolver: LinkResolver;
  imageLoader: ImageLoader;
}

export function createUrlAttributes(url: string): Record<string, string> {
  return { role: 'link', 'data-url': url };
}

/** `text` is the task's source from its `[ ]` or `[x]` marker on. */
export function createCheckbox(
  text: string,
  { labels }: RenderContext,
): HTMLElement {
  return createElement('span', {
    class: 'checkbox',
    role: 'checkbox',
    'aria-checked': String(text[1] !== ' '),
    'aria-label': text.slice('[ ]'.length).trim() || labels.task,
  });
}

function createChip(
  { target, label, binding }: ObjectLink,
  { labels }: RenderContext,
): HTMLElement {
  const chip = createElement(
    'span',
    { class: 'chip', role: 'link', 'aria-label': label, 'data-target': target },
    [label],
  );
  if (binding === undefined) {
    chip.classList.add('unbound');
    chip.setAttribute('aria-label', `${label}, ${labels.unboundLink}`);
  } else if (binding.isDeleted) {
    chip.classList.add('deleted');
    chip.setAttribute('aria-label', `${label}, ${labels.deletedLink}`);
  } else if (binding.object) {
    chip.dataset.icon = String.fromCodePoint(binding.object.iconCodePoint);
    chip.style.setProperty('--icon-color', binding.object.color);
  }
  return chip;
}

function createImage(
  { label, assetKey, url }: ImageLink,
  { labels, imageLoader }: RenderContext,
): HTMLElement {
  const placeholder = createElement(
    'span',
    {
      class: 'image-placeholder',
      'data-status': url ? labels.remoteImage : labels.missingImage,
      ...(url ? createUrlAttributes(url) : {}),
    },
    [label],
  );
  const frame = createElement('span', { class: 'image' }, [placeholder]);
  if (assetKey !== undefined) {
    imageLoader.loadImage(frame, assetKey);
  }
  return frame;
}

export function createLinkElement(
  link: ObjectLink | ImageLink,
  context: RenderContext,
): HTMLElement {
  return link.kind === 'object'
    ? createChip(link, context)
    : createImage(link, context);
}
