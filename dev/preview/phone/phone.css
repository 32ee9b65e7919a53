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
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 9% auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: white;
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
  background: white;
}
