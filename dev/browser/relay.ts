import type { RelayPort } from '../../src/ports/relay';
import { createRelayClient } from '../../src/services/relayClient';
import { overNetwork } from '../relay/overNetwork';
import type { BrowserHandset } from './browserHandset';

export const createBrowserRelay = (handset: BrowserHandset): RelayPort =>
  overNetwork(handset, createRelayClient(handset.relayUrl));
