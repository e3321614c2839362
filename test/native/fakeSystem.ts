/** The operating system around the real index.ts: location jobs, process death and triggers. */
import { bootPhone, killProcess, setAppState } from './bootPhone';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { destination } from '../../src/domain/geodesy';
import { locationAt, receiver, sendToWatches, setLocationAccess } from './libraries/expoLocation';
import { shareSheet } from './libraries/expoSharing';
import { sendToTasks, taskService } from './libraries/expoTaskManager';
import { gpsProvider, sendToGpsListeners } from './libraries/geolocation';
import { keepAliveService } from './libraries/keepAliveService';
import { linking } from './libraries/linking';
import { resetTray, tray } from './libraries/notifee';
import { disk } from './libraries/reactNativeFs';
import { resetSpeaker } from './libraries/volumeManager';

const IS_ANDROID = Platform.OS === 'android';
const HEADLESS_IDLE_TIMEOUT_MS = 2000;
const APPROXIMATE_ACCURACY_M = 2000;

export const ANCHOR = { lat: 37.83, lon: -122.44 };

/** Installs the app afresh and opens it. */
export async function startFakeSystem() {
  /** expo-location's task consumer. It defers only after an activity of its process has paused. */
  let consumer = { isHostPaused: false, deferred: [], receivedMs: 0, reportedMs: Date.now() };
  let wasStartedByJob = false;
  let sailedM = 0;

  async function runJob(locations) {
    if (system.jobCount >= system.jobQuota) return;
    system.jobCount += 1;
    if (!system.app) {
      await system.startProcess('background');
      wasStartedByJob = true;
    }
    await sendToTasks(locations);
  }

  async function sendToTaskConsumer(location) {
    if (location.timestamp - consumer.receivedMs < receiver.taskOptions.timeInterval) return;
    consumer.receivedMs = location.timestamp;
    consumer.deferred.push(location);
    const intervalMs = consumer.isHostPaused ? receiver.taskOptions.deferredUpdatesInterval : 0;
    if (location.timestamp - consumer.reportedMs < (intervalMs ?? 0)) return;
    consumer.reportedMs = location.timestamp;
    await runJob(consumer.deferred.splice(0));
  }

  /** The fused provider reports the same second as GPS, with another timestamp and position. */
  async function sendLocations(position) {
    if (receiver.access === 'denied') return;
    const isPrecise = receiver.access !== 'approximate';
    if (isPrecise) sendToGpsListeners(locationAt(position, {}, Date.now() - 200));
    const coords = isPrecise ? {} : { accuracy: APPROXIMATE_ACCURACY_M };
    const fusedLocation = locationAt(destination(position, 90, 1), coords);
    sendToWatches(fusedLocation);
    if (!receiver.taskOptions) return;
    await (IS_ANDROID ? sendToTaskConsumer(fusedLocation) : sendToTasks([fusedLocation]));
  }

  function destroyIdleRuntime() {
    const idleMs = taskService.pendingEvents.size > 0 ? 0 : Date.now() - taskService.lastEventEndMs;
    if (wasStartedByJob && idleMs >= HEADLESS_IDLE_TIMEOUT_MS) system.killProcess();
  }

  function fireDueTriggers() {
    for (const [id, { notification, trigger }] of tray.scheduled) {
      if (trigger.timestamp > Date.now()) continue;
      tray.scheduled.delete(id);
      system.firedNotifications.push(notification);
    }
  }

  const system = {
    /** Null while no process runs. */
    app: null,
    Phone: null,
    processCount: 0,
    jobCount: 0,
    jobQuota: Infinity,
    firedNotifications: [],

    async startProcess(appState) {
      system.processCount += 1;
      Object.assign(system, await bootPhone(appState));
    },

    killProcess() {
      killProcess();
      system.app = null;
      wasStartedByJob = false;
      consumer = { ...consumer, isHostPaused: false, deferred: [] };
    },

    async restartApp() {
      system.killProcess();
      await system.startProcess('active');
    },

    listAlertKinds: () => system.app.stores.alarm.getState().activeAlerts.map(({ kind }) => kind),
    listNoticeTexts: () => system.app.stores.notice.getState().waiting.map(({ text }) => text),

    /** Android restarts the service, whose task starts as soon as the bundle has loaded. */
    async redeliverService() {
      const startTask = () => keepAliveService.handleStartCommand(keepAliveService.intent);
      system.processCount += 1;
      Object.assign(system, await bootPhone('background', startTask));
    },

    async armWatch() {
      const { anchor } = system.app.services;
      anchor.placeAnchor(ANCHOR);
      anchor.setRadius(20);
      anchor.arm();
      await system.passSeconds(2, ANCHOR);
    },

    async lockScreen() {
      consumer.isHostPaused = true;
      await setAppState('background');
    },

    async openApp() {
      consumer.isHostPaused = false;
      await setAppState('active');
    },

    /** At 3 m/s, from `ANCHOR` or from where the last call ended. */
    async sailNorth(seconds) {
      for (let second = 0; second < seconds; second += 1) {
        sailedM += 3;
        await system.passSeconds(1, destination(ANCHOR, 0, sailedM));
      }
    },

    /** Without a `position`, no provider has a fix. */
    async passSeconds(seconds, position) {
      for (let second = 0; second < seconds; second += 1) {
        await jest.advanceTimersByTimeAsync(1000);
        if (position) await sendLocations(position);
        await jest.advanceTimersByTimeAsync(0);
        destroyIdleRuntime();
        fireDueTriggers();
      }
    },
  };

  await AsyncStorage.clear();
  disk.wipe();
  resetTray();
  setLocationAccess('always');
  linking.launchUrl = null;
  Object.assign(shareSheet, { sharedFiles: [], staysOpen: false, closeSheet: null });
  resetSpeaker();
  keepAliveService.stopService();
  keepAliveService.canStartForeground = true;
  gpsProvider.isEnabled = true;
  receiver.taskOptions = null;
  await system.startProcess('active');
  return system;
}
