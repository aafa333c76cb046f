/* Base styles of a page that hosts the app. Each font family is its file's base name. */

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Regular';
  src: url('@/assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-SemiBold';
  src: url('@/assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Bold';
  src: url('@/assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}
