import type { Feature } from '../platform/feature';

import { account } from './account';

export const features: Feature[] = [account];
