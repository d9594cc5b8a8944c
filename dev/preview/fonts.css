@font-face {
  font-family: Inter-Regular;
  src: url('../../generated/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../generated/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../generated/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../generated/fonts/Inter-Bold.ttf');
}

/* Each family has one weight, which a phone does not embolden. */
:root {
  font-synthesis: none;
}
