@font-face {
  font-family: 'Fredoka-SemiBold';
  src: url('../assets/fonts/Fredoka-SemiBold.ttf');
}

@font-face {
  font-family: 'KaTeX_Main-Regular';
  src: url('../assets/fonts/KaTeX_Main-Regular.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBoldItalic';
  src: url('../assets/fonts/Nunito-ExtraBoldItalic.ttf');
}

@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-SemiBoldItalic';
  src: url('../assets/fonts/Nunito-SemiBoldItalic.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
}
