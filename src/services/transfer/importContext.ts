import type { ServiceContext } from '../serviceContext';
import type { DataServices } from './dataServices';
import type { StagingWriter } from './stagingArea';

/** What the readers of one import share. */
export interface ImportContext extends ServiceContext {
  services: DataServices;
  staging: StagingWriter;
  throwIfCancelled(): void;
}
