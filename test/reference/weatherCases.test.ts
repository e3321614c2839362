import { copyFileSync } from 'node:fs';

import { referencePath } from './data';
import { decode, createForecastDirectory } from './gribTools';

async function serveFile(sourceDirectory, name) {
  const directory = createForecastDirectory();
  copyFileSync(referencePath(sourceDirectory, name), directory.path(name));
  await directory.load();
  return directory;
}

test.each([
  ['wind-only.grb2', '06:00', { windKn: 19.44, windFromDeg: 270, tempC: null }],
  ['icon-gust.grb2', '06:00', { gustKn: 34.99 }],
  ['gust-components.grb2', '06:00', { gustKn: 34.99 }],
  ['gust-placeholder.grb2', '01:00', { windKn: 19.44, gustKn: null }],
  ['gust-placeholder.grb2', '03:00', { gustKn: 29.16 }],
])('%s at %s gives %j', async (name, time, expected) => {
  const directory = await serveFile('cases/forecasts', name);
  const response = await directory.ask({ lat: 50.5, lon: 1.5, time: `2026-06-20T${time}Z` });
  expect(response.body).toMatchObject(expected);
});

test('the log says how to unpack a compressed file', async () => {
  const directory = await serveFile('cases/forecasts', 'compressed.grb2.bz2');
  expect(directory.lines[0]).toMatch(/compressed.grb2.bz2: .*unpack it with bunzip2/);
});

test("a wave model's file alone gives wind and waves", async () => {
  const directory = await serveFile('grib', 'gfswave.t18z.atlocn.0p16.f001.grib2');
  const { fields, close } = await decode(
    referencePath('grib', 'gfswave.t18z.atlocn.0p16.f001.grib2'),
  );
  await close();
  const time = new Date(fields[0].validMs).toISOString();
  const { body } = await directory.ask({ lat: 30, lon: -70, time }).expect(200);
  expect(body).toMatchObject({
    windKn: expect.any(Number),
    waveM: expect.any(Number),
    tempC: null,
  });
});
