import type { Feature } from '../platform/feature';

import { account } from './account';
import { auth } from './auth';
import { media } from './media';

export const features: Feature[] = [auth, media, account];
