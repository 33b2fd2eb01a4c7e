/* The styles that the editing view and the reading view share. */

@font-face {
  font-family: Icons;
  src: url('@mdi/font/fonts/materialdesignicons-webfont.woff2');
}

body {
  --font-code: ui-monospace, Menlo, monospace;
  --list-indent: 1.625rem;
  --block-gap: 0.75rem;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

/* A hairline parts scrolled text from the title. At the top, the first layer covers it. */
article,
.cm-scroller {
  background-image: linear-gradient(var(--color-surface) 0 100%),
    linear-gradient(var(--color-border) 0 100%);
  background-attachment: local, scroll;
  background-repeat: no-repeat;
  background-size: 100% var(--spacing-xs), 100% var(--size-hairline);
}

h1,
.heading-1 {
  font-size: 1.3125rem;
  font-weight: 700;
}
h2,
.heading-2 {
  font-size: 1.125rem;
  font-weight: 600;
}
h3,
h4,
h5,
h6,
.heading-3,
.heading-4,
.heading-5,
.heading-6 {
  font-size: 1rem;
  font-weight: 600;
}

strong,
.token-strong {
  font-weight: 650;
}

blockquote,
.quote-line {
  border-left: 3px solid var(--color-border);
  color: var(--color-textSecondary);
  font-style: italic;
}

code,
.inline-code {
  padding: var(--spacing-xxs) var(--spacing-xs);
  border-radius: var(--radius-sm);
  background: var(--color-neutralTint);
  font: 0.875em var(--font-code);
}

pre,
.code-line {
  background: var(--color-neutralTint);
  font: 0.875rem / 1.55 var(--font-code);
}

mark {
  border-radius: 2px;
  background: var(--color-warningTint);
  box-shadow: 0 1px var(--color-warning);
  color: inherit;
  scroll-margin: 4rem;
}

mark[aria-current],
mark[aria-current] * {
  background: var(--color-warning);
  color: var(--color-surface);
}

/* iOS sends clicks only to elements that look clickable. */
[role='link'],
.checkbox {
  cursor: pointer;
}
[role='link']:active,
.checkbox:active {
  opacity: 0.6;
}

.web-link {
  color: var(--color-primaryStrong);
  text-decoration: underline;
  text-underline-offset: 0.15em;
}

.chip {
  padding: 1px var(--spacing-xs);
  border-radius: var(--radius-sm);
  background: var(--color-primaryTint);
  color: var(--color-primaryStrong);
  font-style: normal;
  font-weight: 500;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

/* U+2060 keeps the icon on the line of the first word. */
.chip[data-icon]::before {
  content: attr(data-icon) '\2060';
  margin-right: var(--spacing-xs);
  color: var(--icon-color);
  font: 1em / 1 Icons;
  vertical-align: -0.05em;
}

.chip.deleted {
  background: var(--color-neutralTint);
  color: var(--color-textSecondary);
  text-decoration: line-through;
}

.chip.unbound {
  border: var(--size-hairline) dashed var(--color-controlOutline);
  background: none;
  color: var(--color-textSecondary);
}

/* The padding makes a one-line task as tall as a touch target. */
.task {
  --task-padding: max(0.25rem, (var(--size-touchTarget) - 1.5rem) / 2);
}

.checkbox {
  position: relative;
  display: inline-block;
  width: var(--list-indent);
  height: 1.5rem;
  vertical-align: top;
  text-indent: 0;
}

/* The icons are checkbox-blank-outline and checkbox-marked. */
.checkbox::before {
  content: '\F0131';
  position: absolute;
  left: -0.125rem;
  color: var(--color-controlOutline);
  font: 1.5rem / 1 Icons;
}

.checkbox[aria-checked='true']::before {
  content: '\F0132';
  color: var(--color-primary);
}

/* The touch target takes the row's height and the gutter. */
.checkbox::after {
  content: '';
  position: absolute;
  inset: calc(-1 * var(--task-padding)) 0;
  left: min(0px, 100% - var(--size-touchTarget));
}

.done,
article [aria-checked='true'] + span {
  color: var(--color-textSecondary);
  text-decoration: line-through;
}

.image,
.image img {
  display: inline-block;
  max-width: 100%;
  border-radius: var(--radius-md);
  vertical-align: top;
  text-indent: 0;
}

.image-placeholder {
  position: relative;
  display: block;
  padding: var(--spacing-sm) var(--spacing-md) var(--spacing-sm) 2.75rem;
  border-radius: var(--radius-md);
  background: var(--color-neutralTint);
  font-size: 0.875rem;
  font-style: normal;
}

/* The icon is image-off-outline. */
.image-placeholder::before {
  content: '\F11D1';
  position: absolute;
  top: calc(50% - 0.625rem);
  left: 0.75rem;
  color: var(--color-textSecondary);
  font: 1.25rem / 1 Icons;
}

.image-placeholder::after {
  content: attr(data-status);
  display: block;
  color: var(--color-textSecondary);
}

/* A stored image usually arrives before its placeholder appears. */
[data-pending-asset] .image-placeholder {
  animation: delay-placeholder 600ms step-end;
}

@keyframes delay-placeholder {
  from {
    opacity: 0;
  }
}
