import { t } from '../../src/i18n';
import { startHarness } from '../support/harness';

test('reports an unreadable record in the language of the phone', async () => {
  const harness = await startHarness({
    conditions: { languageCodes: ['de'] },
    records: { bearings: '{' },
  });

  const record = t('common.storage.records.bearings', { lng: 'de' });
  expect(harness.notices()).toEqual([t('common.storage.readFailed', { record, lng: 'de' })]);
});

test('starts the services when the languages of the phone cannot be read', async () => {
  const watchLanguages = () => {
    throw new Error('No locale');
  };
  const harness = await startHarness({ adapters: () => ({ locale: { watchLanguages } }) });

  await harness.sail(3);

  expect(harness.state('position').live).toBe(true);
});
