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
