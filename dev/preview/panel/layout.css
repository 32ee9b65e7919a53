:root {
  color-scheme: light dark;
  --background: light-dark(#e6e1da, #0e0d0b);
  --surface: light-dark(#ffffff, #211e1b);
  --surface-variant: light-dark(#f1eeea, #2e2a26);
  --border: light-dark(#e4dfd8, #35302b);
  --text: light-dark(#1c1917, #f5f2ee);
  --text-secondary: light-dark(#635b53, #aba39a);
  --accent: light-dark(#a8440a, #ffa968);
  --accent-fill: light-dark(#ffebdb, #3a2515);
  --brand: #f98a3c;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 14px / 1.4 Inter-Regular;
}

main {
  display: flex;
  align-items: start;
  justify-content: center;
  gap: 32px;
  padding: 18px 24px;
}

/* In a short window the phone gets a shorter screen, so its tab bar stays in view. */
iframe {
  position: sticky;
  top: 18px;
  flex: none;
  min-height: 568px;
  max-height: calc(100vh - 56px);
  border: 10px solid #2e2a26;
  border-radius: 48px;
  box-shadow: 0 16px 48px #0004;
}

.panel {
  display: flex;
  flex: 0 1 840px;
  flex-wrap: wrap;
  gap: 12px;
  min-width: 320px;
  margin: 0;
  padding: 0;
  border: 0;
}

.column {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.column.wide {
  flex-basis: 440px;
}

h1 {
  flex-basis: 100%;
  margin: 0;
  font: 22px / 40px Inter-Bold;
}

h1 small {
  margin-left: 8px;
  font: 14px Inter-Regular;
}

h2 {
  margin: 0;
  font: 16px / 26px Inter-SemiBold;
}

section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px 16px;
  border-radius: 16px;
  background: var(--surface);
}

section > header,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
}

p,
small,
dt {
  margin: 0;
  color: var(--text-secondary);
  font-size: 13px;
}

strong {
  font-family: Inter-SemiBold;
}

code {
  font: 13px JetBrainsMono-Regular;
}

dl {
  display: grid;
  grid-template-columns: 120px 1fr;
  gap: 4px;
  margin: 0;
}

dd {
  margin: 0;
  font-size: 13px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
