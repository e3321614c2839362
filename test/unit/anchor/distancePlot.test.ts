import { plotDistances } from '../../../src/domain/anchor/distancePlot';
import { createAnchorage } from './historyHelpers';

describe('the distance plot', () => {
  const plotSamples = (samples, endedAtMs) =>
    plotDistances({ ...createAnchorage(0), endedAtMs, samples }, { width: 100, height: 80 });

  test('keeps a single peak among many samples', () => {
    const samples = Array.from({ length: 3000 }, (_, index) => ({
      wallMs: index * 20_000,
      distM: index === 1500 ? 80 : 20,
    }));
    expect(plotSamples(samples, 60_000_000).distancePath).toContain('L50 60.0V0.0');
  });

  test('breaks its line where samples are missing', () => {
    const samples = [0, 20_000, 200_000].map((wallMs) => ({ wallMs, distM: 20 }));
    expect(plotSamples(samples, 200_000).distancePath.match(/M/g)).toHaveLength(2);
  });
});
