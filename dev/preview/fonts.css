/* As on a phone, each font file is a family named after the file. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../src/assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}
