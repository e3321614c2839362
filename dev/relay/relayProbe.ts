// The benchmark preloads this into a relay process. On exit it writes a `ProbeReport`.
import { writeFileSync } from 'node:fs';

import { startStallMonitor, type StallReport } from './stallMonitor';

export interface ProbeReport extends StallReport {
  peakMemoryMb: number;
}

const stopStallMonitor = startStallMonitor();

process.on('exit', () => {
  const report: ProbeReport = {
    ...stopStallMonitor(),
    peakMemoryMb: (process.resourceUsage().maxRSS * 1024) / 1e6,
  };
  writeFileSync(process.env.PROBE_REPORT_PATH ?? '', JSON.stringify(report));
});
