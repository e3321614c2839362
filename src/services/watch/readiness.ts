import { shallow } from 'zustand/vanilla/shallow';

import { getLowBatteryLevel } from '../../domain/anchor/battery';
import {
  LOW_VOLUME,
  READINESS_ISSUES,
  type ReadinessIssue,
} from '../../domain/anchor/readinessIssues';
import { VOLUME_STREAMS, type Restriction, type VolumeStream } from '../../ports/alarm';
import { isOnWatch } from '../../store/backgroundTasksStore';
import { lacksPermission } from '../../store/permissionsStore';
import type { AlarmService } from '../alarm';
import type { FeatureContext } from '../featureContext';

const RECHECK_PERIOD_MS = 30_000;
/** The records from which a watch resumes. */
const WATCH_RECORD_KEYS = ['anchor', 'pairing', 'watcher', 'settings'];
const ISSUES_WITHOUT_REMEDY = ['notSaved', 'backgroundRefused', 'silentSwitch', 'battery'] as const;

type RemediableIssue = Exclude<ReadinessIssue, (typeof ISSUES_WITHOUT_REMEDY)[number]>;

/** Whether a button in the app can resolve `issue`. */
export const hasRemedy = (issue: ReadinessIssue): issue is RemediableIssue =>
  !ISSUES_WITHOUT_REMEDY.some((other) => other === issue);

/** Keeps the readiness store current. During a watch it polls the settings that have no event. */
export function createReadiness(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, elapsedClock, logger, permissions, ticker, addCleanup } = context;
  const volumes: Record<VolumeStream, number | null> = { media: null, alarm: null };
  let restrictions: Restriction[] = [];
  let checkedAtMs = -Infinity;

  function findIssues(): ReadinessIssue[] {
    const grants = stores.permissions.getState();
    const isBoat = stores.anchor.getState().role === 'boat';
    const lacksBackgroundLocation = isBoat && lacksPermission(grants, 'backgroundLocation');
    const isPresent: Record<ReadinessIssue, boolean> = {
      notSaved: stores.storage
        .getState()
        .unsavedKeys.some((key) => WATCH_RECORD_KEYS.includes(key)),
      backgroundRefused: stores.backgroundTasks.getState().isRefused && !lacksBackgroundLocation,
      preciseLocation: isBoat && lacksPermission(grants, 'preciseLocation'),
      backgroundLocation: lacksBackgroundLocation,
      notifications: lacksPermission(grants, 'notifications'),
      mediaVolume: (volumes.media ?? 1) < LOW_VOLUME,
      alarmVolume: (volumes.alarm ?? 1) < LOW_VOLUME,
      silentSwitch: restrictions.includes('silentSwitch'),
      doNotDisturb: restrictions.includes('doNotDisturb'),
      battery: getLowBatteryLevel(stores.device.getState().battery) > 0,
      exactAlarms: restrictions.includes('exactAlarms'),
      batteryOptimisation: restrictions.includes('batteryOptimisation'),
    };
    return READINESS_ISSUES.filter((issue) => isPresent[issue]);
  }

  function updateIssues(): void {
    const issues = findIssues();
    if (!shallow(issues, stores.readiness.getState().issues)) stores.readiness.setState({ issues });
  }

  async function readVolume(stream: VolumeStream): Promise<void> {
    const volume = await adapters.alarm.getVolume(stream);
    // During a sound, the volume is the app's override and not the user's level.
    if (!alarm.isSounding()) volumes[stream] = volume;
    updateIssues();
  }

  async function readRestrictions(): Promise<void> {
    restrictions = await adapters.alarm.getRestrictions();
    updateIssues();
  }

  async function checkSystemSettings(): Promise<void> {
    checkedAtMs = elapsedClock.getElapsedMs();
    const handleError = logger.createErrorHandler('device', 'read volume or restrictions');
    const reads = [
      ...VOLUME_STREAMS.map(readVolume),
      readRestrictions(),
      // Notifications can be muted from the notification shade, with no change of foreground.
      permissions.checkPermission('notifications'),
    ];
    await Promise.all(reads.map((read) => read.catch(handleError)));
  }

  function recheckIfDue(): void {
    if (!isOnWatch(stores.backgroundTasks.getState())) return;
    if (elapsedClock.getElapsedMs() - checkedAtMs >= RECHECK_PERIOD_MS) void checkSystemSettings();
  }

  function runRemedy(issue: RemediableIssue): Promise<void> {
    switch (issue) {
      case 'mediaVolume':
        return adapters.alarm.setVolume('media', 1);
      case 'alarmVolume':
        return adapters.alarm.setVolume('alarm', 1);
      case 'doNotDisturb':
      case 'exactAlarms':
      case 'batteryOptimisation':
        return adapters.alarm.openSettings(issue);
      default:
        return permissions.remedy(issue);
    }
  }

  return {
    checkSystemSettings,

    async applyRemedy(issue: RemediableIssue): Promise<void> {
      await runRemedy(issue).catch(logger.createErrorHandler('device', `remedy issue=${issue}`));
      await checkSystemSettings();
    },

    start(): void {
      for (const store of [
        stores.backgroundTasks,
        stores.device,
        stores.permissions,
        stores.storage,
      ]) {
        addCleanup(store.subscribe(updateIssues));
      }
      context.subscribeToSelector(stores.anchor, (anchor) => anchor.role, updateIssues);
      addCleanup(ticker.onTick(recheckIfDue));
    },
  };
}
