// Every component that start-up does not need. One module makes them one lazy bundle: code shared
// by several lazy bundles would be loaded at start-up. Each export is evaluated on first access.
export { LightControls } from './components/organisms/LightControls';
export { Toasts } from './components/organisms/Toasts';
export { AnchorScreen } from './screens/anchor/AnchorScreen';
export { PairSheet } from './screens/anchor/pairing/PairSheet';
export { ChartScreen } from './screens/chart/ChartScreen';
export { BearingMode } from './screens/compass/BearingMode';
export { CompassScreen } from './screens/compass/CompassScreen';
export { UnitHold } from './screens/instruments/UnitHold';
export { MobDial } from './screens/mob/MobDial';
export { AboutScreen } from './screens/settings/AboutScreen';
export { SettingsScreen } from './screens/settings/SettingsScreen';
export { PictureScreen } from './screens/tracks/PictureScreen';
export { TrackScreen } from './screens/tracks/TrackScreen';
export { TracksScreen } from './screens/tracks/TracksScreen';
