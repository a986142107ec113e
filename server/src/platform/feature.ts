import type { Router } from './http/router';
import type { Job } from './scheduler';
import type { Services } from './services';

/** What each folder in `features/` hands to the server. */
export interface Feature {
  routes(router: Router, services: Services): void | Promise<void>;
  jobs?: Job[];
}
