import { alarm } from './alarm';
import { anchor } from './anchor';
import { anchorHistory } from './anchorHistory';
import { chart } from './chart';
import { common } from './common';
import { compass } from './compass';
import { diagnostics } from './diagnostics';
import { formats } from './formats';
import { instruments } from './instruments';
import { mayday } from './mayday';
import { mob } from './mob';
import { navigation } from './navigation';
import { offline } from './offline';
import { pairing } from './pairing';
import { permissions } from './permissions';
import { plots } from './plots';
import { routes } from './routes';
import { seamarks } from './seamarks';
import { settings } from './settings';
import { tides } from './tides';
import { tracks } from './tracks';
import { transfer } from './transfer';
import { waypoints } from './waypoints';
import { weather } from './weather';

export const es = {
  alarm,
  anchor,
  anchorHistory,
  chart,
  common,
  compass,
  diagnostics,
  formats,
  instruments,
  mayday,
  mob,
  navigation,
  offline,
  pairing,
  permissions,
  plots,
  routes,
  seamarks,
  settings,
  tides,
  tracks,
  transfer,
  waypoints,
  weather,
};
