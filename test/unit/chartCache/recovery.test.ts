import { getCoastalCell, startChartHarness } from '../../support/chartCache';

const [A, B] = [0, 1].map(getCoastalCell);

function throwError() {
  throw new Error('Injected failure');
}

function throwFromStoreListener({ app }) {
  const unsubscribe = app.stores.chartCache.subscribe(({ packs }) => {
    if (!packs[A]) return;
    unsubscribe();
    throwError();
  });
}

const spyOnPort = (harness, method) => jest.spyOn(harness.adapters.packs, method);

test.each([
  ['download', (harness) => spyOnPort(harness, 'download').mockImplementationOnce(throwError)],
  ['list', (harness) => spyOnPort(harness, 'list').mockImplementationOnce(throwError)],
  ['probe', (harness) => spyOnPort(harness, 'probe').mockImplementationOnce(throwError)],
  ['a store listener', throwFromStoreListener],
])('downloads continue after %s throws', async (_source, injectFailure) => {
  const harness = await startChartHarness();
  injectFailure(harness);
  await harness.viewCells(A, B);
  await harness.wait(15);
  expect(harness.getSavedCells()).toEqual([A, B]);
});
