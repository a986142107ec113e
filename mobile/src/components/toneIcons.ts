import type { Tone } from '@/theme/tokens';

import type { IconName } from './Icon';

/** A message's tone is shown by a shape as well as by its colour. */
export const toneIcons: Record<Tone, IconName> = {
  brand: 'notifications',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};
