import { RELAY_RETRY_MS } from '../../../src/domain/relay/wire';
import type { Device } from '.';

/**
 * The relay ends a held request after 10 s of real time, and the watcher schedules its next one on
 * the paused test clock. Call this before expecting a message, so that a slow run still receives it.
 */
export const resumePolling = (watcher: Device) => watcher.advance(RELAY_RETRY_MS / 1000 + 1);
