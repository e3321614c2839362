import { REGION_LOADERS } from '../../../src/generated/tides';
import { BAY, startHarness } from '../../support/harness';

const NIGHT_MS = 12 * 3_600_000;
const STOCKHOLM = { lat: 59.32, lon: 18.08 };
const MID_ATLANTIC = { lat: 30, lon: -40 };

const mockOnPredictorEvaluated = jest.fn();
jest.mock('@neaps/tide-predictor', () => {
  mockOnPredictorEvaluated();
  return jest.requireActual('@neaps/tide-predictor');
});

function recordLoadedRegions() {
  const spies = Object.keys(REGION_LOADERS).map((key) => [key, jest.spyOn(REGION_LOADERS, key)]);
  return () => spies.filter(([, spy]) => spy.mock.calls.length > 0).map(([key]) => key);
}

afterEach(() => jest.restoreAllMocks());

// This test comes first, since a module is evaluated once for the whole file.
test('evaluates neither the predictor nor station data for the first reading', async () => {
  const listLoadedRegions = recordLoadedRegions();
  const harness = await startHarness();
  await harness.sail(1);
  expect(mockOnPredictorEvaluated).not.toHaveBeenCalled();
  expect(listLoadedRegions()).toEqual([]);
});

test('loads only the region that a search reaches', async () => {
  const listLoadedRegions = recordLoadedRegions();
  const harness = await startHarness();
  harness.services.tides.findNearestStation(BAY);
  expect(listLoadedRegions()).toEqual(['n30e225']);
});

test.each([
  [BAY, /^(falls|rises)$/],
  [STOCKHOLM, /^negligible$/],
  [MID_ATLANTIC, /^noStation$/],
])('the change over a night at %j is %s', async (position, expectedKind) => {
  const { services, clock } = await startHarness();
  const nowMs = clock.nowMs();
  const change = await services.tides.getTideChange(position, nowMs, nowMs + NIGHT_MS);
  expect(change.kind).toMatch(expectedKind);
});
