import type { LoggerPort } from '../../src/ports/logger';
import type { RelayPort } from '../../src/ports/relay';
import { createRelayClient } from '../../src/services/relayClient';
import { applyNetworkConditions } from '../relay/networkConditions';
import type { BrowserFakeDevice } from './browserFakeDevice';

export const createBrowserRelay = (fakeDevice: BrowserFakeDevice, logger: LoggerPort): RelayPort =>
  applyNetworkConditions(fakeDevice, createRelayClient(fakeDevice.relayUrl, logger));
