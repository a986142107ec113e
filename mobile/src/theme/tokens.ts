/**
 * Every colour is also a Tailwind colour that follows the theme: `brandTint` is `bg-brand-tint`.
 * A tone's plain name is its text colour, readable on its tint, on a card and on the page.
 */
const light = {
  /** Filled buttons and the header. For violet text, use `brand`. */
  primary: '#7C3AED',
  primaryDeep: '#5B21B6',
  destructive: '#C81E1E',
  /** Text and icons on `primary`, `primaryDeep` and `destructive`. */
  onPrimary: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  ink: '#111827',
  muted: '#6B7280',
  line: '#E5E7EB',
  /** The outline of a field or a checkbox, which must be easier to see than a line. */
  edge: '#868E9C',
  scrim: '#000000',
  brand: '#6D28D9',
  brandTint: '#EDE9FE',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  neutral: '#475569',
  neutralTint: '#EEF1F6',
};

export type Palette = typeof light;
export type Color = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  ink: '#F9FAFB',
  muted: '#A8B3C4',
  line: '#334155',
  edge: '#6B7A90',
  brand: '#C4B5FD',
  brandTint: '#372C6B',
  success: '#86EFAC',
  successTint: '#16432F',
  warning: '#FCD34D',
  warningTint: '#4A3715',
  danger: '#FCA5A5',
  dangerTint: '#54232B',
  info: '#93C5FD',
  infoTint: '#1E3A66',
  neutral: '#CBD5E1',
  neutralTint: '#2C394E',
};

export const palettes = { light, dark };

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

/** Each weight is its own family, as Android needs: use `font-strong`, never `font-semibold`. */
export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
};

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06), 0 4px 14px rgba(15, 23, 42, 0.05)' },
  floating: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.24)' },
};

export const gutter = 16;
/** The header's row of title and buttons, without the status bar above or the wave below. */
export const headerBarHeight = 64;
/** The app's width on a wide window. */
export const columnWidth = 560;
