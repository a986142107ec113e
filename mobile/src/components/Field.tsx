import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place, and is read out when it appears. */
  error?: string;
  className?: string;
}

interface FrameProps extends FieldProps, PropsWithChildren {
  /** Drawn at the label's right. */
  aside?: ReactNode;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
}

/** The box that text and date fields share. */
export const fieldBox = (error?: string) =>
  clsx(
    'min-h-12 rounded-control border bg-card px-3.5 py-2.5 font-regular text-[1rem] text-ink',
    'web:-outline-offset-1',
    error ? 'border-danger web:outline-danger' : 'border-edge focus:border-brand'
  );

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, aside, noteId, className, children }: FrameProps) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : hint ? (
        <Text id={noteId} variant="detail">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
