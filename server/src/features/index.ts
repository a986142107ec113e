import type { Feature } from '../platform/feature';

import { account } from './account';
import { auth } from './auth';

export const features: Feature[] = [auth, account];
