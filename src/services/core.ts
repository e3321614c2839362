import type { Base } from './base';
import type { Duties } from './duties';
import type { FixFeed } from './fixFeed';
import type { Permissions } from './permissions';
import type { Ticker } from './ticker';

/** What a feature's service is handed. */
export interface Core extends Base {
  ticker: Ticker;
  permissions: Permissions;
  feed: FixFeed;
  duties: Duties;
}
