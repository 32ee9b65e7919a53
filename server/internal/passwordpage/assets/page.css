@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter-latin.woff2) format('woff2');
}

/* The values of the app's theme. */
:root {
  --background: #f6f4f1;
  --surface: #ffffff;
  --surface-variant: #ece8e3;
  --border: #e4dfd8;
  --outline: #8f877e;
  --text: #1c1917;
  --secondary-text: #6b635b;
  --primary: #f98a3c;
  --on-primary: #1c1917;
  --accent: #a8440a;
  --success: #166b3f;
  --success-fill: #e1f4e8;
  --warning: #7d5200;
  --warning-fill: #fdf0cf;
  --error: #b3261e;
  --error-fill: #fce6e3;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #151311;
    --surface: #211e1b;
    --surface-variant: #2e2a26;
    --border: #35302b;
    --outline: #7a7269;
    --text: #f5f2ee;
    --secondary-text: #aba39a;
    --accent: #ffa968;
    --success: #6fd79b;
    --success-fill: #16301f;
    --warning: #f3c55c;
    --warning-fill: #372b0e;
    --error: #ff9a8f;
    --error-fill: #421c18;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: clamp(24px, 8vh, 96px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: clamp(24px, 5vh, 48px);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

h1 {
  margin-bottom: 4px;
  font-size: 1.375rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

h2 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
  font-weight: 600;
}

p {
  color: var(--secondary-text);
}

strong {
  color: var(--text);
  font-weight: 600;
}

form {
  display: grid;
  gap: 16px;
  margin-top: 24px;
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1.0625rem;
  text-overflow: ellipsis;
}

input:focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  border-color: transparent;
  background: var(--surface-variant);
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.password {
  position: relative;
}

.password input {
  padding-right: 52px;
}

.password button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 52px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--secondary-text);
}

.hint,
.error {
  display: flex;
  gap: 4px;
  margin-top: 8px;
  font-size: 0.8125rem;
}

.error {
  color: var(--error);
  font-weight: 600;
}

.primary {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin-top: 8px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.primary:active,
.primary:disabled {
  filter: brightness(0.92);
}

.card {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

p + .card,
p + .primary {
  margin-top: 24px;
}

.tile {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 16px;
  border-radius: 50%;
}

/* Icons are masks, so that they take the text colour. */
.tile::before,
.error::before,
.password button::before {
  content: '';
  display: block;
  flex: none;
  width: var(--icon-size);
  height: var(--icon-size);
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
}

.tile::before {
  --icon-size: 32px;
}

.error::before {
  --icon: url(alert-circle.svg);
  --icon-size: 1.125rem;
}

.password button::before {
  --icon: url(eye-outline.svg);
  --icon-size: 22px;
  margin: auto;
}

.password button[aria-pressed='true']::before {
  --icon: url(eye-off-outline.svg);
}

.success {
  --icon: url(checkmark-circle.svg);
  background: var(--success-fill);
  color: var(--success);
}

.warning {
  --icon: url(time-outline.svg);
  background: var(--warning-fill);
  color: var(--warning);
}

.failure {
  --icon: url(cloud-offline-outline.svg);
  background: var(--error-fill);
  color: var(--error);
}
