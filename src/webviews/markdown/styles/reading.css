article {
  display: none;
  height: 100%;
  padding: var(--spacing-sm) var(--spacing-gutter) var(--spacing-xxl);
  overflow-x: hidden;
  overflow-y: auto;
}

[data-mode='reading'] article {
  display: block;
}

article:empty::before {
  content: attr(data-empty-label);
  color: var(--color-textSecondary);
}

p,
ul,
ol,
pre,
blockquote,
.table-scroller {
  margin: 0 0 var(--block-gap);
}
h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 1rem 0 0.25rem;
}
article > :first-child {
  margin-top: 0;
}
blockquote > :last-child,
li > p,
li > ul,
li > ol {
  margin-bottom: var(--spacing-xxs);
}

p {
  white-space: pre-line;
}
ul,
ol {
  padding-left: var(--list-indent);
}
li::marker {
  color: var(--color-textSecondary);
}
.task-item {
  list-style: none;
}

p.task {
  display: flex;
  margin: 0 0 0 calc(-1 * var(--list-indent));
  padding: var(--task-padding) 0;
}

p.task .checkbox {
  flex: none;
}

blockquote {
  padding-left: var(--spacing-md);
}

pre {
  padding: var(--spacing-md);
  border-radius: var(--radius-md);
  overflow-x: auto;
}

hr {
  margin: 1rem 0;
  border: 0;
  border-top: var(--size-hairline) solid var(--color-border);
}

/* A shadow shows that more columns follow. At the last column, the first layer covers it. */
.table-scroller {
  background-image: linear-gradient(var(--color-surface) 0 100%),
    linear-gradient(to left, var(--color-border), transparent);
  background-attachment: local, scroll;
  background-position: right;
  background-repeat: no-repeat;
  background-size: var(--spacing-lg) 100%;
  border: var(--size-hairline) solid var(--color-border);
  border-radius: var(--radius-md);
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}

th,
td {
  padding: var(--spacing-sm) var(--spacing-md);
}
th {
  background: var(--color-surfaceMuted);
  font-weight: 600;
}
td {
  border-top: var(--size-hairline) solid var(--color-border);
  vertical-align: top;
}
