import type { RelayPort } from '../ports/relay';

export const createRelayClient = (_baseUrl: string): RelayPort => ({});
