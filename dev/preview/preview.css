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
