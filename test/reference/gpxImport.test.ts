import { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { importGpx } from '../../dev/importGpx/importGpx';
import { SAMPLE_ITEMS_XML, wrapGpx } from '../support/gpxSamples';
import { referencePath } from './data';

const readSample = (name) => readFileSync(referencePath('gpx/import', name));

const { data: expectedRows } = Papa.parse<any>(readSample('expected.csv').toString(), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});

function validateGpx(input) {
  const args = ['--noout', '--nonet', '--schema', referencePath('gpx/gpx-1.1.xsd'), '-'];
  execFileSync('xmllint', args, { input, stdio: 'pipe' });
}

const VARIANTS = {
  'UTF-16 and CRLF': (text) =>
    Buffer.from(`\ufeff${text.replace(/utf-8/i, 'UTF-16').replace(/\r?\n/g, '\r\n')}`, 'utf16le'),
  'a namespace prefix': (text) =>
    text.replace(/<(\/?)(\w+[\s/>])/g, '<$1g:$2').replace(' xmlns=', ' xmlns:g='),
  'times without a zone': (text) => text.replaceAll('Z</time>', '</time>'),
};

describe.each(expectedRows)('$file', ({ file, ...expected }) => {
  test('matches expected.csv', async () => {
    expect((await importGpx(new Blob([readSample(file)]))).figures).toEqual(expected);
  });

  test.each(Object.keys(VARIANTS))('matches with %s', async (variant) => {
    const content = VARIANTS[variant](new TextDecoder().decode(readSample(file)));
    expect((await importGpx(new Blob([content]))).figures).toEqual(expected);
  });

  test('is exported as valid GPX 1.1 with the same contents', async () => {
    const gpx = await (await importGpx(new Blob([readSample(file)]))).exportGpx();
    validateGpx(gpx);
    expect((await importGpx(new Blob([gpx]))).figures).toEqual(expected);
  });
});

test('markup in names, 180° and tiny coordinates are exported as valid GPX 1.1', async () => {
  const content = wrapGpx(`${SAMPLE_ITEMS_XML}<wpt lat="1e-7" lon="180"/>
    <rte><rtept lat="-90" lon="179.99999999"/></rte><trk><trkseg><trkpt lat="0" lon="180"/></trkseg></trk>`);
  const gpx = await (await importGpx(new Blob([content]))).exportGpx();
  expect(() => validateGpx(gpx)).not.toThrow();
});
