html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

body {
  font-family: Roboto, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no scrollbars, tap highlights, focus outlines or selectable labels. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

html {
  user-select: none;
}

:focus {
  outline: none;
}

/* The delay hides the notice when the storage lock is free. */
.lock-notice {
  margin: auto;
  padding: 32px;
  text-align: center;
  animation: delay-visibility 2s step-end;
}

@keyframes delay-visibility {
  from {
    visibility: hidden;
  }
}

/* Stands in for `cursorColor`. A browser's caret takes the text's colour, which may be transparent. */
input,
textarea {
  caret-color: #6366f1;
}

/* In a browser, Gesture Handler blocks scrolling from the first touch. */
[data-testid='month-pager'] {
  touch-action: pan-y !important;
}

.system-banner {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 10000;
  width: calc(100% - 16px);
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #374151;
  color: #ffffff;
  font: 14px/20px Roboto, sans-serif;
  text-align: left;
}
