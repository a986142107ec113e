import type { Fold } from '@folds/contract';

import { countOf } from '@/services/words';

import { foldKinds } from './kinds';

export const sizeOf = ({ memberCount, itemCount }: Fold): string =>
  `${countOf(memberCount, 'member')} · ${countOf(itemCount, 'item')}`;

export const ideasFor = ({ kind }: Fold): string =>
  `Ideas: ${foldKinds[kind].suggestions.join(', ').toLowerCase()}`;
