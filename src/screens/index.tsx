import { deferred } from '../components/deferred';
import { asRoute } from '../components/organisms/asRoute';
import { Screen } from '../components/organisms/Screen';
import { t } from '../i18n';
import { InstrumentsScreen } from './instruments/InstrumentsScreen';

/** A screen that start-up does without. Its header stands in for it while it loads. */
const later = (title: string, load: Parameters<typeof deferred<object>>[0]) =>
  asRoute(deferred(load, () => <Screen title={title} />));

export const InstrumentsRoute = asRoute(InstrumentsScreen);
export const CompassRoute = later(
  t('common.tabs.compass'),
  async () => (await import('./compass/CompassScreen')).CompassScreen,
);
export const ChartRoute = later(
  t('common.tabs.chart'),
  async () => (await import('./chart/ChartScreen')).ChartScreen,
);
export const TracksRoute = later(
  t('common.tabs.tracks'),
  async () => (await import('./tracks/TracksScreen')).TracksScreen,
);
export const TrackRoute = later(
  t('common.tabs.tracks'),
  async () => (await import('./tracks/TrackScreen')).TrackScreen,
);
export const PictureRoute = later(
  t('common.tabs.tracks'),
  async () => (await import('./tracks/PictureScreen')).PictureScreen,
);
export const AnchorRoute = later(
  t('common.tabs.anchor'),
  async () => (await import('./anchor/AnchorScreen')).AnchorScreen,
);
export const SettingsRoute = later(
  t('settings.title'),
  async () => (await import('./settings/SettingsScreen')).SettingsScreen,
);
export const AboutRoute = later(
  t('settings.about.title'),
  async () => (await import('./settings/AboutScreen')).AboutScreen,
);
