import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const variants = {
  code: 'font-heavy text-[32px] leading-[40px] tracking-wider',
  /** A title where there is room for only one short line. */
  snug: 'font-heavy text-xl web:text-[min(1.25rem,26px)]',
  display: 'font-heavy text-2xl',
  title: 'font-heavy text-xl',
  heading: 'font-heavy text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  detail: 'font-regular text-sm',
  caption: 'font-regular text-xs',
  tag: 'font-strong text-xs',
};

/** How far a phone's larger text may grow these. Their classes set the same limit for a browser. */
const mostGrowth: Partial<Record<keyof typeof variants, number>> = { code: 1, snug: 1.3 };

const colors = {
  ink: 'text-ink',
  muted: 'text-muted',
  onPrimary: 'text-on-primary',
  brand: 'text-brand',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  neutral: 'text-neutral',
};

/** A phone breaks a word that is wider than its place, and a browser must be told to. */
const wraps = 'web:[overflow-wrap:anywhere]';

export type TextColor = keyof typeof colors;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** `detail` and `caption` are muted unless told otherwise, and the rest are ink. */
  color?: TextColor;
  /** Makes the text a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color, level, className, ...props }: TextProps) {
  const usualColor = variant === 'detail' || variant === 'caption' ? 'muted' : 'ink';
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={mostGrowth[variant]}
      className={clsx(wraps, variants[variant], colors[color ?? usualColor], className)}
      {...props}
    />
  );
}
