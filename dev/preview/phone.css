@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
}

html,
body,
#root,
#storybook-root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root,
#storybook-root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}
/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
/* Draws react-native-web's switch (track, thumb, input) with the size and white thumb of iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(+ div + input[role='switch']) {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(+ input[role='switch']) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 0 !important;
  background-color: #fff !important;
}
div:has(+ input[role='switch']:checked) {
  left: 22px !important;
}
/* In Yoga, text can shrink below the width of its longest word. */
:where([dir='auto']) {
  min-width: 0;
}
/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone a covered screen keeps its size. Without one, a virtualised list mounts all its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
