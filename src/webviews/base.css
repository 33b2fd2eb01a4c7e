* {
  box-sizing: border-box;
}

/* The variables arrive with the theme. Until then the page is transparent. */
html {
  background: var(--color-surface);
  color: var(--color-text);
  font-family: -apple-system, Roboto, sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
