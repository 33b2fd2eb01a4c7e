/* The margin distinguishes a recording of the app from the app itself. */
body {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: var(--spacing-lg);
  background: var(--color-imageBackdrop);
}

video {
  max-width: 100%;
  max-height: 100%;
  border-radius: var(--radius-sheet);
}
