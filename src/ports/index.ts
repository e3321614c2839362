import type { AlarmPort } from './alarm';
import type { ChartPort } from './chart';
import type { ClockPort } from './clock';
import type { DevicePort } from './device';
import type { DisplayPort } from './display';
import type { DocumentsPort } from './documents';
import type { FilesPort } from './files';
import type { HapticsPort } from './haptics';
import type { KeepAlivePort } from './keepAlive';
import type { LocalePort } from './locale';
import type { LoggerPort } from './logger';
import type { MotionPort } from './motion';
import type { NotificationsPort } from './notifications';
import type { PacksPort } from './packs';
import type { PermissionsPort } from './permissions';
import type { PositionPort } from './position';
import type { RelayPort } from './relay';
import type { ScannerPort } from './scanner';
import type { SharePort } from './share';
import type { StoragePort } from './storage';
import type { TextSharePort } from './textShare';
import type { WeatherPort } from './weather';

/** Everything outside the app. An entry point hands these to `createApp`. */
export interface Adapters {
  alarm: AlarmPort;
  chart: ChartPort;
  clock: ClockPort;
  device: DevicePort;
  display: DisplayPort;
  documents: DocumentsPort;
  files: FilesPort;
  haptics: HapticsPort;
  keepAlive: KeepAlivePort;
  locale: LocalePort;
  logger: LoggerPort;
  motion: MotionPort;
  notifications: NotificationsPort;
  packs: PacksPort;
  permissions: PermissionsPort;
  position: PositionPort;
  relay: RelayPort;
  scanner: ScannerPort;
  share: SharePort;
  storage: StoragePort;
  textShare: TextSharePort;
  weather: WeatherPort;
}
