import { createDeferredView, type ViewSelector } from '../components/deferred';
import { asRoute } from '../components/organisms/asRoute';
import { Screen } from '../components/organisms/Screen';
import { t } from '../i18n';
import { InstrumentsScreen } from './instruments/InstrumentsScreen';

/** Creates a route that shows only a header with `title` until its screen has loaded. */
const createDeferredRoute = (title: string, selectView: ViewSelector<object>) =>
  asRoute(createDeferredView(selectView, () => <Screen title={title} />));

export const InstrumentsRoute = asRoute(InstrumentsScreen);
export const CompassRoute = createDeferredRoute(
  t('common.tabs.compass'),
  (views) => views.CompassScreen,
);
export const ChartRoute = createDeferredRoute(t('common.tabs.chart'), (views) => views.ChartScreen);
export const TracksRoute = createDeferredRoute(
  t('common.tabs.tracks'),
  (views) => views.TracksScreen,
);
export const TrackRoute = createDeferredRoute(
  t('common.tabs.tracks'),
  (views) => views.TrackScreen,
);
export const PictureRoute = createDeferredRoute(
  t('common.tabs.tracks'),
  (views) => views.PictureScreen,
);
export const AnchorRoute = createDeferredRoute(
  t('common.tabs.anchor'),
  (views) => views.AnchorScreen,
);
export const SettingsRoute = createDeferredRoute(
  t('settings.title'),
  (views) => views.SettingsScreen,
);
export const AboutRoute = createDeferredRoute(
  t('settings.about.title'),
  (views) => views.AboutScreen,
);
