import type { Feature } from '../platform/feature';

import { account } from './account';
import { auth } from './auth';
import { diagnostics } from './diagnostics';
import { folds } from './folds';
import { home } from './home';
import { items } from './items';
import { loans } from './loans';
import { media } from './media';
import { notifications } from './notifications';

export const features: Feature[] = [
  auth,
  diagnostics,
  media,
  notifications,
  folds,
  items,
  loans,
  home,
  account,
];
