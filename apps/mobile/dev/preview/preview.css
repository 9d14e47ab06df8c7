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

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline field on a phone grows with its text. */
textarea {
  field-sizing: content;
}

#root:has(> .phone) {
  align-items: center;
  justify-content: center;
  background: #05080a;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #26313a;
  border-radius: 36px;
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Italic';
  src: url('../../assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}
