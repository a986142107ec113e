import type { Clock } from './clock';
import type { Config } from './config';
import type { FileStore } from './files/file-store';
import type { Throttle } from './throttle';

/** What routes and jobs may use besides the database. */
export interface Services {
  config: Config;
  clock: Clock;
  throttle: Throttle;
  files: FileStore;
  /** Removes the photos that nothing uses any more, now and not at the next sweep. Never throws. */
  sweepPhotos(): Promise<unknown>;
}
