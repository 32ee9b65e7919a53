button,
select {
  height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--surface-variant);
  color: inherit;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}

select {
  width: 60%;
  padding: 0 8px;
  border-right: 8px solid transparent;
  font-family: Inter-Regular;
}

button:enabled:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

button.primary {
  height: 44px;
  background: var(--brand);
  color: #1c1917;
  font-size: 15px;
}

button.text {
  padding: 0 8px;
  background: none;
  color: var(--text-secondary);
}

button.text:hover {
  color: var(--accent);
}

.button-group {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

.badge {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--surface-variant);
  color: var(--text-secondary);
  font: 12px Inter-SemiBold;
}

.badge.active,
button.text[aria-pressed='true'] {
  background: var(--accent-fill);
  color: var(--accent);
}

.summary {
  display: grid;
  flex: 1;
}

.summary > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.pmu-list {
  height: 340px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.pmu-list li {
  padding: 7px 10px 7px 12px;
}

.pmu-list li + li {
  border-top: 1px solid var(--border);
}
