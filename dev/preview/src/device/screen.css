/* Makes the app's page look like a phone's screen. The viewport's width selects the device's insets. */
:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --status-bar-margin: 30px;
}

@media (width < 375px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --status-bar-margin: 8px;
  }
}

@media (width >= 430px) {
  :root {
    --inset-top: 59px;
  }
}

@media (width >= 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* react-native-safe-area-context reads the insets from an element padded with env(), which is 0 on a desktop. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and the home indicator. The filter makes them black on a light screen and white on a dark one. */
html::before,
html::after {
  content: '';
  position: fixed;
  z-index: 2147483647;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

html::before {
  inset: 0 var(--status-bar-margin) auto;
  height: var(--inset-top);
  mask:
    url('./status-clock.svg') left 60% no-repeat,
    url('./status-icons.svg') right 60% no-repeat;
}

html::after {
  inset: auto calc(50% - 67px) 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

* {
  scrollbar-width: none !important;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on the phone. */
textarea {
  field-sizing: content;
}

#device-notice {
  position: fixed;
  inset: 0;
  z-index: 1;
  margin: 0;
  padding: 32px;
  align-content: center;
  color-scheme: light dark;
  background: Canvas;
  color: CanvasText;
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
}
