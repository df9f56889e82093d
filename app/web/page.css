/* The variables are set from the theme. Until then the page is black, which is safe at night. */
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
  overflow: hidden;
  background: var(--background, black);
}

* {
  scrollbar-color: var(--outline) transparent;
  scrollbar-width: thin;
  -webkit-tap-highlight-color: transparent;
}

::selection {
  color: var(--onAccent);
  background: var(--accentFill);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: 0 2px var(--accent);
}

.screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.covered,
.covered * {
  visibility: hidden !important;
}

/* See navigation/doubleTap.web.ts. Dialogs lie at 9999. */
.tapped {
  position: fixed;
  z-index: 10000;
  cursor: pointer;
  touch-action: none;
}
