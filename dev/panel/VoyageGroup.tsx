import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Controls } from '../browser/controls';
import { loadBundledScenario, SCENARIO_NAMES } from '../scenarios/bundled';
import { Choice, Group, Slider } from './fields';

const SCENARIOS = SCENARIO_NAMES.map((name) => ({ name, ...loadBundledScenario(name) })).sort(
  (a, b) => a.title.localeCompare(b.title),
);
const SPEEDS = { 0: 'Pause', 1: '1×', 5: '5×', 20: '20×', 100: '100×' };

function Wheel({ controls }: { controls: Controls }) {
  const helm = useStore(controls.world, (world) => world.helm);
  const [truth, setTruth] = useState(controls.truth);
  useEffect(
    () => controls.fakeDevice.clock.every(1000, () => setTruth(controls.truth())),
    [controls],
  );
  const { headingDeg, speedKn } = helm.mode === 'steer' ? helm : truth;

  return (
    <>
      <Slider
        label="Steer"
        value={headingDeg}
        max={359}
        step={1}
        shown={`${String(Math.round(headingDeg) % 360).padStart(3, '0')}° T`}
        onChange={(deg) => controls.steer({ headingDeg: deg })}
      />
      <Slider
        label="Boat speed"
        value={speedKn}
        max={20}
        step={0.1}
        shown={`${speedKn.toFixed(1)} kn`}
        onChange={(kn) => controls.steer({ speedKn: kn })}
      />
    </>
  );
}

export function VoyageGroup({ controls }: { controls: Controls }) {
  const { scenario, log, speed, problem } = useStore(controls.status);

  async function load(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (file) await controls.loadLog(file.name, await file.text());
    // So that the same file can be chosen again.
    input.value = '';
  }

  return (
    <Group title="Voyage">
      <div className="sim-row">
        <select
          aria-label="Scenario"
          value={log ? '' : scenario}
          onChange={(event) => controls.playScenario(event.target.value)}
        >
          {log && <option value="">A recorded log</option>}
          {SCENARIOS.map(({ name, title }) => (
            <option key={name} value={name}>
              {title}
            </option>
          ))}
        </select>
      </div>
      <p>
        {log
          ? `${log.row < log.rows ? 'Playing' : 'Played'} ${log.name}: row ${log.row} of ${log.rows}.`
          : SCENARIOS.find(({ name }) => name === scenario)?.about}
      </p>
      <div className="sim-actions">
        {!log && <button onClick={() => controls.playScenario(scenario)}>Begin again</button>}
        <label className="sim-file">
          Load a CSV log
          <input
            type="file"
            accept=".csv,.tsv,.txt"
            onChange={(event) => void load(event.target)}
          />
        </label>
      </div>
      {problem && <p role="alert">{problem}</p>}
      <Choice
        label="Clock"
        value={String(speed)}
        options={SPEEDS}
        onChange={(times) => controls.setSpeed(Number(times))}
      />
      {!log && <Wheel controls={controls} />}
    </Group>
  );
}
