import type { FoldKind } from '@folds/contract';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

interface KindLook {
  label: string;
  icon: IconName;
  tone: Tone;
  /** An example of a name. */
  nameHint: string;
  /** What such a group tends to lend first. */
  suggestions: string[];
}

/** All that a Fold's kind decides. It never changes what anyone may do. */
export const foldKinds: Record<FoldKind, KindLook> = {
  household: {
    label: 'Household',
    icon: 'home',
    tone: 'info',
    nameHint: 'Flat 4B',
    suggestions: ['Suitcase', 'Headphones', 'Bike pump', 'Hair dryer'],
  },
  neighbors: {
    label: 'Neighbors',
    icon: 'leaf',
    tone: 'success',
    nameHint: 'Maple Street',
    suggestions: ['Ladder', 'Drill', 'Lawn mower', 'Pressure washer'],
  },
  friends: {
    label: 'Friends',
    icon: 'happy',
    tone: 'warning',
    nameHint: 'Climbing crew',
    suggestions: ['Tent', 'Board game', 'Projector', 'Camera'],
  },
  family: {
    label: 'Family',
    icon: 'heart',
    tone: 'danger',
    nameHint: 'The Okafors',
    suggestions: ['Travel cot', 'High chair', 'Roof box', 'Folding chairs'],
  },
  other: {
    label: 'Other',
    icon: 'people',
    tone: 'brand',
    nameHint: 'Book club',
    suggestions: ['Book', 'Speaker', 'Folding table', 'Sewing machine'],
  },
};
