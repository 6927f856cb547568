@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: #0a0e1a;
  color-scheme: dark;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}
