import { startPair } from '../../support/pairedHarnesses';

test('a poll carries the watch token, which exempts it from the rate limit', async () => {
  const { relay, watcher, pass } = await startPair();
  const { code, watchToken } = watcher.state('watcher').link;
  const read = jest.spyOn(relay, 'read');
  await pass(10);
  expect(read).toHaveBeenLastCalledWith(code, expect.objectContaining({ watchToken }));
});

test('an alarm reaches the watcher within 15 s when its held request is lost', async () => {
  const { relay, watcher, pass, lieAt } = await startPair();
  jest.spyOn(relay, 'read').mockReturnValueOnce(new Promise(() => {}));
  await pass(8);
  await lieAt(60);
  expect(watcher.outputs.sound).toBeNull();
  await pass(15);
  expect(watcher.outputs.sound).toBe('dragging');
});
