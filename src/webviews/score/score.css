.scroller {
  height: 100%;
  overflow: hidden auto;
  touch-action: pan-y;
  -webkit-user-select: none;
  user-select: none;
}

.sheet {
  position: relative;
}

.system {
  position: absolute;
  left: 0;
}

/* VexFlow writes its colours as attributes, which these rules override. */
.system svg {
  display: block;
  overflow: visible;
  fill: currentColor;
  stroke: currentColor;
}

.system [fill]:not([fill='none']) {
  fill: currentColor;
}

.system [stroke]:not([stroke='none']) {
  stroke: currentColor;
}

.vf-stave > path {
  color: var(--color-controlOutline);
}

.vf-bar-number {
  color: var(--color-textSecondary);
}

.vf-entry-mark {
  color: var(--color-primary);
  opacity: 0.14;
}

.selected {
  color: var(--color-primaryStrong);
}

.selection {
  position: absolute;
  width: var(--size-touchTarget);
  height: 64px;
  transform: translate(-50%, -50%);
  touch-action: none;
}

.selection::before {
  content: '';
  position: absolute;
  inset: 0 var(--spacing-sm);
  border: 1.5px solid var(--color-primary);
  border-radius: var(--radius-md);
}

.selection::after {
  content: '';
  position: absolute;
  inset: 0 var(--spacing-sm);
  border-radius: var(--radius-md);
  background: var(--color-primary);
  opacity: 0.12;
}

.selection-label {
  position: absolute;
  /* Clears the note's stem, which is longer than the frame. */
  bottom: calc(100% + var(--spacing-sm));
  left: 50%;
  padding: var(--spacing-xxs) var(--spacing-xs);
  transform: translateX(-50%);
  border-radius: var(--radius-sm);
  background: var(--color-primaryTint);
  color: var(--color-primaryStrong);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.selection-label.below {
  top: calc(100% + var(--spacing-sm));
  bottom: auto;
}

.selection-label:empty,
.hint:empty {
  display: none;
}

.hint {
  max-width: 22rem;
  margin: calc(-1 * var(--spacing-xxl)) auto 0;
  padding: 0 var(--spacing-xl);
  font-size: 0.875rem;
  color: var(--color-textSecondary);
  line-height: 1.4;
  text-align: center;
}
