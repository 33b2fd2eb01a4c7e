/* Selectors start with `body` where they must outrank CodeMirror's base theme. */

body .cm-editor {
  height: 100%;
}
body .cm-editor.cm-focused {
  outline: none;
}
body[data-mode='reading'] .cm-editor {
  display: none !important;
}

body .cm-editor .cm-scroller {
  overflow-x: hidden;
  overflow-y: auto;
  font-family: inherit;
  line-height: inherit;
}

body[data-mode='source'] .cm-editor .cm-scroller {
  font: 0.875rem / 1.6 var(--font-code);
}

body .cm-editor .cm-content {
  min-width: 0;
  padding: var(--spacing-sm) var(--spacing-gutter) var(--spacing-xxl);
  caret-color: var(--color-primary);
}

body .cm-editor .cm-placeholder {
  color: var(--color-textSecondary);
}

body .cm-editor .cm-line {
  padding: var(--task-padding, 0) var(--code-padding, 0);
  padding-left: calc(
    var(--quote-padding, 0px) + var(--code-padding, 0px) + var(--depth, 0) *
      var(--list-indent)
  );
}

/* CodeMirror's cursor anchor is an image, and a line may break beside any image. */
body .unbroken .chip + .cm-widgetBuffer {
  display: none;
}

.token-emphasis {
  font-style: italic;
}
.token-strikethrough {
  text-decoration: line-through;
}
.token-mark {
  color: var(--color-textSecondary);
  font-weight: 400;
  text-decoration: none;
}

[data-mode='source'] .token-heading {
  font-weight: 700;
}
[data-mode='source'] .token-link {
  color: var(--color-primaryStrong);
}

.blank-line:not(.code-line),
.fence-line {
  height: var(--block-gap);
  line-height: var(--block-gap);
}

.quote-line {
  --quote-padding: var(--spacing-md);
}
.code-line {
  --code-padding: var(--spacing-md);
}

.code-line.first-line {
  border-top-left-radius: var(--radius-md);
  border-top-right-radius: var(--radius-md);
}

.code-line.last-line {
  border-bottom-left-radius: var(--radius-md);
  border-bottom-right-radius: var(--radius-md);
}

.table-line {
  font: 0.8125rem / 1.7 var(--font-code);
}

.table-widget {
  padding: var(--spacing-xs) 0;
  white-space: normal;
  word-break: normal;
  cursor: pointer;
}

/* CodeMirror does not measure the margins of a block widget. */
.table-widget .table-scroller {
  margin: 0;
}

.rule-line {
  background: linear-gradient(var(--color-border), var(--color-border)) center /
    100% var(--size-hairline) no-repeat;
}

.list-line {
  text-indent: calc(-1 * var(--list-indent));
}
.bulletList,
.numberedList {
  line-height: 1.625;
}

.list-marker {
  display: inline-block;
  min-width: var(--list-indent);
  padding-right: var(--spacing-xs);
  color: var(--color-textSecondary);
  font-variant-numeric: tabular-nums;
  text-indent: 0;
}

.bulletList .list-marker::before {
  content: '';
  display: inline-block;
  width: 0.3125rem;
  height: 0.3125rem;
  margin-left: 0.4375rem;
  border-radius: 50%;
  background: currentColor;
  vertical-align: 0.1875rem;
}
