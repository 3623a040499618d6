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
/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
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
