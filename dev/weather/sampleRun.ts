import { execFile } from 'node:child_process';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { wrap360 } from '../../src/domain/angles';

export const SAMPLE_RUN_MS = Date.UTC(2026, 5, 20);

/** Each step is the last one turned round the globe, so that no two compress as copies. */
const TURN_DEG = 37.25;

const runGribSet = (...args: string[]) => promisify(execFile)('grib_set', args);

/**
 * Writes a global 0.25° run of five days, three-hourly, from the reference data's GFS fields, and
 * gives its directory. Gusts and waves have no global sample, so two more wind fields stand for them.
 */
export async function writeSampleRun(referenceDir: string, workDir: string): Promise<string> {
  const sample = (name: string) => join(referenceDir, 'grib', `gfs-0p25-${name}.grib2`);
  const step = join(workDir, 'step');
  const wind = join(workDir, 'wind');
  const extra = join(workDir, 'extra');
  const directory = join(workDir, 'run');

  for (const name of ['wind10m-2021060412-f000', 't2m-2022072612', 'prmsl-2026072400-f000'])
    await appendFile(step, await readFile(sample(name)));
  await runGribSet('-r', '-s', 'packingType=grid_simple', sample('wind10m-2021060412-f003'), wind);
  for (const [from, to] of [
    ['10u', 'offsetValuesBy=25,parameterNumber=22'],
    ['10v', 'offsetValuesBy=25,scaleValuesBy=0.15,discipline=10,parameterCategory=0'],
  ]) {
    await runGribSet(
      '-S',
      '-w',
      `shortName=${from}`,
      '-s',
      `${to},typeOfLevel=surface`,
      wind,
      extra,
    );
    await appendFile(step, await readFile(extra));
  }

  await mkdir(directory);
  for (let n = 0; n <= 40; n += 1) {
    const settings = [
      `dataDate=20260620,dataTime=0,forecastTime=${n * 3}`,
      `longitudeOfFirstGridPointInDegrees=${wrap360(n * TURN_DEG)}`,
      `longitudeOfLastGridPointInDegrees=${wrap360(n * TURN_DEG - 0.25)}`,
    ];
    await runGribSet('-s', settings.join(), step, join(directory, `f${n * 3}.grib2`));
  }
  return directory;
}
