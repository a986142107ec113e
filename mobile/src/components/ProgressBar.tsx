import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

/** Turns green when it is full. */
export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const percent = max > 0 ? Math.min(100, Math.floor((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line">
      <View
        className={clsx('h-full rounded-full', percent === 100 ? 'bg-success' : 'bg-brand')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
