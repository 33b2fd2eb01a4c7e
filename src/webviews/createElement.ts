/** String children become text nodes, so the user's content is never parsed as HTML. */
export function createElement(
  tagName: string,
  attributes: Record<string, string> = {},
  children: readonly (Node | string)[] = [],
): HTMLElement {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  children.forEach(child => element.append(child));
  return element;
}
