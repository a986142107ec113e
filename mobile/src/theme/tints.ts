import type { Tone } from './tokens';

/** Each tone's ground, spelled out because Tailwind finds only whole class names. */
export const tints: Record<Tone, string> = {
  brand: 'bg-brand-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
  neutral: 'bg-neutral-tint',
};
