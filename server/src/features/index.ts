import type { Feature } from '../platform/feature';

import { account } from './account';
import { auth } from './auth';
import { diagnostics } from './diagnostics';
import { folds } from './folds';
import { home } from './home';
import { incidents } from './incidents';
import { items } from './items';
import { loans } from './loans';
import { media } from './media';
import { notifications } from './notifications';
import { passAlong } from './pass-along';
import { trips } from './trips';

export const features: Feature[] = [
  auth,
  diagnostics,
  media,
  notifications,
  folds,
  items,
  loans,
  incidents,
  trips,
  passAlong,
  home,
  account,
];
