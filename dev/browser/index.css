@font-face {
  font-family: 'Manrope-Medium';
  src: url('../../src/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf');
}

@font-face {
  font-family: 'PinyonScript-Regular';
  src: url('../../src/assets/fonts/PinyonScript-Regular.ttf');
}

@font-face {
  font-family: 'CrimsonPro-Regular';
  src: url('../../src/assets/fonts/CrimsonPro-Regular.ttf');
}

@font-face {
  font-family: 'CrimsonPro-Italic';
  src: url('../../src/assets/fonts/CrimsonPro-Italic.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #0b1326;
  color: #dae2fd;
  scrollbar-color: #2d3654 transparent;
}

#root {
  display: flex;
  user-select: none;
}

/*
 * Without a GPU, Chromium copies an opaque layer at half the speed at which it blends a translucent one. The outline
 * lies outside the window, and makes the app's layer count as translucent.
 */
#root {
  will-change: transform;
  outline: 1px solid #0001;
}

input:focus,
textarea:focus {
  outline: none;
}

/* Without this the browser takes pen and finger strokes for scrolling. */
[data-testid$='-canvas'] {
  touch-action: none;
  cursor: crosshair;
}
