:root {
  color-scheme: light dark;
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

/* A phone draws neither scrollbar tracks nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 9% auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.status-bar::before {
  content: '9:41';
  font: 15px Inter-SemiBold;
}

/* The Ionicons glyphs cellular, wifi and battery-full. */
.status-bar::after {
  content: '\f208\f631\f187';
  font: 16px Ionicons;
  letter-spacing: 4px;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* The blend has no contrast on the mid-gray backdrop of a dialog. */
body:has([role='dialog']) :is(.status-bar, .home-indicator) {
  mix-blend-mode: normal;
  color: CanvasText;
}

#share-sheet {
  inset: auto 0 0;
  box-sizing: border-box;
  width: 100%;
  max-height: 90%;
  padding: 12px 16px 32px;
  border: 0;
  border-radius: 24px 24px 0 0;
  font: 15px/21px Inter-Regular;
}

#share-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}

#share-sheet header {
  display: flex;
  justify-content: space-between;
}

#share-sheet :is(h2, button) {
  border: 0;
  background: none;
  font: 17px Inter-SemiBold;
}

#share-sheet p {
  margin: 4px 0 0;
  padding: 16px;
  border-radius: 12px;
  background: rgb(128 128 128 / 14%);
  white-space: pre-wrap;
}
