.sim-desk,
.sim-pocket {
  position: fixed;
  inset: 0;
  display: flex;
  background: #0b1220;
}

.sim-pocket {
  flex-direction: column;
}

.sim-device-screen {
  position: relative;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: clip;
  isolation: isolate;
  background: #000;
}

.sim-desk .sim-device-screen {
  margin: auto;
  border-radius: 16px;
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #334155,
    0 24px 60px #000a;
}

.sim-app,
.sim-cover,
.sim-shade {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.sim-shade {
  background: #000;
  pointer-events: none;
}

.sim-cover {
  align-items: center;
  justify-content: center;
  background: #020617;
  color: #94a3b8;
  font: 15px system-ui;
}

.sim-cover button {
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 8px;
  background: #0369a1;
  color: #fff;
  font: 600 15px system-ui;
  cursor: pointer;
}

.sim-strip {
  flex: none;
  border: 0;
  background: #020617;
  color: #94a3b8;
  font: 600 12px system-ui;
  cursor: pointer;
}

[data-bars='hidden'] .sim-strip {
  background: #000;
  color: #f01818;
}

.sim-panel {
  flex: none;
  overflow-y: auto;
  background: #111a2e;
  color-scheme: dark;
}

.sim-pocket .sim-panel {
  position: absolute;
  inset: 0;
}
