import { de } from '../../../src/i18n/de';
import { settle } from '../../support/harness';
import { trayOf } from '../../support/pairedHarnesses';
import { anchored } from './anchored';

function switchToGerman({ services }) {
  services.settings.change({ language: 'de' });
  return settle();
}

describe('a change of language reaches', () => {
  test('the ongoing notification', async () => {
    const harness = await anchored();
    await switchToGerman(harness);
    expect(harness.titles('ongoing')).toEqual([de.common.backgroundTasks.title]);
  });

  test('a warning that is posted', async () => {
    const harness = await anchored({ conditions: { battery: { pct: 15, charging: false } } });
    await switchToGerman(harness);
    expect(harness.titles('news')).toEqual([expect.stringContaining('Akku')]);
  });

  test('the reminder to arm, which keeps its time', async () => {
    const harness = await anchored();
    harness.services.anchor.disarm();
    await harness.wait(100);
    await switchToGerman(harness);
    await harness.wait(200);
    expect(trayOf(harness)).toEqual([de.anchor.reminder.title]);
  });
});
