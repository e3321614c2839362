import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { startMirror } from '../support/forecastMirror';
import { referencePath } from './data';

const inventory = (name) => readFileSync(referencePath('grib', `${name}.idx`), 'utf8');

const INVENTORIES = {
  gfs: (step) => inventory(`idx/gfs.t00z.pgrb2.0p25.f${step === 0 ? '000' : '021'}`),
  gfswave: () => inventory('gfswave.t18z.atlocn.0p16.f001.grib2'),
};

let mirror;
afterEach(() => mirror.close());

test.each([
  { ignoresRange: false, lastStep: 120, steps: 41 },
  { ignoresRange: true, lastStep: 3, steps: 2 },
])(
  "NOAA's own inventories lead to our fields alone: %j",
  async ({ ignoresRange, lastStep, steps }) => {
    mirror = await startMirror(INVENTORIES);
    Object.assign(mirror, { ignoresRange, lastSteps: { 2026062006: lastStep } });
    await mirror.refresh();

    expect(Object.values(mirror.shown())).toEqual([steps, steps]);
    expect(mirror.fieldsIn('lubberline-gfswave-2026062006/f003.grib2')).toEqual(['HTSGW:surface']);
    for (const step of ['000', '003']) {
      const path = `lubberline-gfs-2026062006/f${step}.grib2`;
      expect(mirror.fieldsIn(path)).toEqual([
        'PRMSL:mean sea level',
        'GUST:surface',
        'TMP:2 m above ground',
        'UGRD:10 m above ground',
        'VGRD:10 m above ground',
      ]);
      expect(statSync(join(mirror.directory, path)).size).toBeLessThan(5e6);
    }
  },
);
