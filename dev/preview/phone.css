@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
}

* {
  scrollbar-width: none;
}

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

/* The safe area library measures a hidden element's padding. These are a phone's insets. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}

#status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  padding: 0 28px;
  font:
    500 14px Roboto,
    sans-serif;
  pointer-events: none;
}

#status-bar .icons {
  font: 16px MaterialDesignIcons;
  letter-spacing: 2px;
}
