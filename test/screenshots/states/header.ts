import type { ScreenState } from '../catalogue';

const options = { scenario: 'at-rest' };

async function recordAtAnchor(device) {
  await device.run(({ app: { services } }) => {
    services.tracks.startRecording();
    services.anchor.dropAnchor();
    services.anchor.setRadius(120);
    services.anchor.arm();
  });
  await device.sail({ distanceM: 25 });
}

/** A second tap on Back would reach the tab's first chip. */
const createSettingsState = (tabName: string): ScreenState => ({
  name: `settings from ${tabName.toLowerCase()}`,
  options,
  async reach(device) {
    await recordAtAnchor(device);
    await device.tab(tabName);
    await device.press('Settings');
  },
  doubleTapControls: ['Back'],
});

export const states: ScreenState[] = [
  createSettingsState('Tracks'),
  createSettingsState('Anchor'),
  {
    name: 'three chips and back',
    options: { ...options, path: '/tracks/deleted' },
    async reach(device) {
      await device.run(({ app: { services } }) => {
        services.mob.press();
        services.mob.hide();
      });
      await recordAtAnchor(device);
    },
  },
];
