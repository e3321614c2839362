import { fromScreen, viewportOf } from '../../../src/domain/chart/camera';
import { t } from '../../../src/i18n';
import { listMarkers } from '../../../src/screens/tracks/overlays';
import { placeLabels } from '../../../src/screens/tracks/labelPlacement';
import { createSpeedLines } from '../../../src/screens/tracks/picture/speedLines';
import { SPEED_COLORS } from '../../../src/theme/pictureColors';
import { BAY } from '../../support/harness';
import { startRecording } from '../../support/tracks';

const VIEW = viewportOf({ center: BAY, zoom: 12, bearingDeg: 0 }, { width: 360, height: 300 });

test.each([
  ['a round trip', 150, 150, false, ['below', 'above']],
  ['a start just above the end', 120, 155, false, ['below', 'below']],
  ['a start beside the scale bar', 244, 60, false, ['above', 'above']],
  ['a recording', 150, 60, true, ['below', null]],
])('labels are placed clear for %s', (_, startY, endY, isRecording, expectedSides) => {
  const [first, last] = [startY, endY].map((y) => fromScreen(VIEW, { x: 100, y }));
  const markers = placeLabels(listMarkers({ first, last }, [], isRecording, t), VIEW, 1, 48);
  expect(markers.map(({ labelSide }) => labelSide)).toEqual(expectedSides);
});

async function recordSlowStopFast() {
  const harness = await startRecording();
  await harness.sail(120, { sogKn: 2 });
  await harness.sail(600, { sogKn: 0 });
  await harness.sail(120, { sogKn: 9, cogDeg: 0 });
  return harness.services.tracks.loadDrawing((await harness.stop()).id);
}

test('the line is coloured by speed', async () => {
  const colors = createSpeedLines((await recordSlowStopFast()).line, 9).map(
    ({ properties }) => properties.color,
  );
  expect([colors[0], colors.at(-1)]).toEqual([SPEED_COLORS[1], SPEED_COLORS.at(-1)]);
});

test('the speed trace leaves out stops', async () => {
  const { movingSpeeds } = await recordSlowStopFast();
  expect(Math.abs(movingSpeeds.at(-1).movingMs - 240_000)).toBeLessThan(10_000);
  expect(movingSpeeds.filter(({ kn }) => kn === 0)).toEqual([]);
});
