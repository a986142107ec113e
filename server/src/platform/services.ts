import type { Clock } from './clock';
import type { Config } from './config';
import type { Throttle } from './throttle';

/** What routes and jobs may use besides the database. */
export interface Services {
  config: Config;
  clock: Clock;
  throttle: Throttle;
}
