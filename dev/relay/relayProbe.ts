// The benchmark preloads this into a relay process. On exit it writes a `ProbeReport`.
import { writeFileSync } from 'node:fs';

import { startStallMonitor, type Stall } from './stallMonitor';

export interface ProbeReport {
  stalls: Stall[];
  peakMemoryMb: number;
}

const stopStallMonitor = startStallMonitor();

process.on('exit', () => {
  const report: ProbeReport = {
    stalls: stopStallMonitor(),
    peakMemoryMb: (process.resourceUsage().maxRSS * 1024) / 1e6,
  };
  writeFileSync(process.env.PROBE_REPORT_PATH ?? '', JSON.stringify(report));
});
