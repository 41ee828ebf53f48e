:root {
  color-scheme: dark;
  background: #10130e;
}

/* A phone's scroll bars float over the content and take no width. */
* {
  scrollbar-width: none;
}

/* A phone detaches the tabs that are out of view. A browser would let the keyboard walk into them. */
[aria-hidden='true'] main {
  visibility: hidden;
}

/* A phone keeps a covered screen laid out. Collapsed, its list would lose the player's place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's window never scrolls. The hidden toast container would add overflow below it. */
#root {
  overflow: clip;
}

/* Scrolls a focused control clear of the floating bar. */
main * {
  scroll-padding-bottom: 100px;
}

/* The default focus ring is invisible on a light gradient button. */
:where(:focus-visible) {
  outline: 2px solid white;
  outline-offset: 2px;
}
