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
