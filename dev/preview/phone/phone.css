:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* A phone with a home button has a short status bar and no home indicator. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/*
 * A page cannot set env(safe-area-inset-*), so this overrides the padding of
 * the element through which SafeAreaProvider reads those values.
 */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
  transition: none !important;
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
  justify-content: space-between;
  color: white;
}

.status-bar::before {
  content: '9:41';
  font: 15px / var(--inset-top) Inter-SemiBold;
}

/* The Ionicons glyphs cellular, wifi and battery-full. */
.status-bar::after {
  content: '\f208\f631\f187';
  font: 16px / var(--inset-top) Ionicons;
  letter-spacing: 4px;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
