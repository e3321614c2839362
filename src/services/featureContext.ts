import type { ServiceContext } from './serviceContext';
import type { BackgroundTasks } from './backgroundTasks';
import type { FixFeed } from './fixFeed';
import type { Permissions } from './permissions';
import type { Ticker } from './ticker';

/** The dependencies of a feature's service. */
export interface FeatureContext extends ServiceContext {
  ticker: Ticker;
  permissions: Permissions;
  feed: FixFeed;
  backgroundTasks: BackgroundTasks;
}
