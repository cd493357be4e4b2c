html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has no scroll bars, and grows a multi-line input with its text. */
* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

/*
 * A covered screen keeps its layout on a phone. With `display: none`, its list
 * would measure every row as empty and render them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
