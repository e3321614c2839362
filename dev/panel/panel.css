.sim-panel {
  --line: #26334d;
  --well: #0b1220;
  --raised: #1e293b;
  --text: #e2e8f0;
  --quiet: #94a3b8;
  --accent: #38bdf8;
  --danger: #f87171;
  color: var(--text);
  font: 13px/1.4 system-ui;
  accent-color: var(--accent);
  scrollbar-width: thin;
}

.sim-panel :is(h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

.sim-panel :is(p, small, summary),
.sim-row > span {
  color: var(--quiet);
}

.sim-panel [role='alert'] {
  color: var(--danger);
  overflow-wrap: anywhere;
}

.sim-panel :where(button, select, .sim-file) {
  box-sizing: border-box;
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}

.sim-panel :is(button:enabled, select, .sim-file):is(:hover, :has(:focus-visible)) {
  border-color: var(--accent);
}

.sim-panel button:disabled {
  opacity: 0.4;
  cursor: default;
}

.sim-head,
.sim-group {
  padding: 12px 16px;
  border-bottom: 1px solid var(--line);
}

.sim-head {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  align-items: baseline;
  justify-content: space-between;
  max-height: 40vh;
  overflow-y: auto;
  background: inherit;
}

.sim-head h2 {
  font-size: 17px;
}

.sim-head small {
  margin-left: 4px;
  font: 13px system-ui;
}

.sim-head a {
  color: var(--accent);
  text-decoration: none;
}

.sim-group summary {
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  cursor: pointer;
}

.sim-group > div {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding-top: 10px;
}

.sim-row,
.sim-actions,
.sim-fault,
.sim-head li {
  display: flex;
  gap: 8px;
  align-items: center;
}

.sim-row > span {
  flex: 0 0 96px;
}

.sim-row > :is(div, input, select),
:is(.sim-actions, .sim-choice) > * {
  flex: auto;
  min-width: 0;
}

.sim-row > b {
  flex: 0 0 56px;
  font: 13px 'RobotoCondensed-Bold';
  text-align: right;
}

.sim-choice {
  display: flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--well);
}

.sim-choice button {
  padding: 4px 2px;
  border-color: transparent;
  border-radius: 6px;
  background: none;
  color: var(--quiet);
  font-size: 12px;
}

.sim-choice [aria-pressed='true'] {
  background: #0369a1;
  color: #fff;
}

.sim-file {
  position: relative;
  text-align: center;
}

.sim-file input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.sim-faults,
.sim-lamps,
.sim-tray:not(:empty) {
  display: grid;
  gap: 6px 8px;
  width: 100%;
}

.sim-tray:empty {
  display: none;
}

.sim-faults {
  grid-template-columns: 1fr 1fr;
  accent-color: #fbbf24;
}

.sim-lamps {
  grid-auto-flow: column;
  grid-template-rows: auto auto;
  color: var(--quiet);
  font-size: 12px;
}

.sim-lamps i {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--lamp, #334155);
}

.sim-lamps [data-on='true'] {
  --lamp: #6ee7b7;
  color: var(--text);
}

.sim-lamps [data-on='true'][data-loud='true'] {
  --lamp: var(--danger);
  color: var(--danger);
}

.sim-lamps [data-flash='true'] {
  animation: sim-flash 1.5s;
}

@keyframes sim-flash {
  from {
    background: var(--danger);
    scale: 1.8;
  }
}

.sim-tray li {
  padding: 8px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--well);
}

.sim-tray [data-kind='alarm'] {
  border-color: var(--danger);
}

.sim-tray p {
  flex: 1;
}

.sim-tray strong {
  display: block;
  color: var(--text);
}
