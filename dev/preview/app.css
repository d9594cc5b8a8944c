@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}
* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
