import { convertSeamarks } from './convert';

const USAGE = `Usage: npm run seamarks -- IN.geojson OUT.ldgeojson

Turns OpenStreetMap sea marks into one feature a line for the Mapbox Tiling Service.
IN is a FeatureCollection or a sequence of features. See docs/sea-marks.md.`;

const [input, output, ...extra] = process.argv.slice(2);

if (input === '--help') {
  console.log(USAGE);
} else if (!input || !output || extra.length > 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  convertSeamarks(input, output).then(console.log, (error: Error) => {
    console.error(`Could not convert ${input}: ${error.message}`);
    process.exitCode = 1;
  });
}
