import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

import { useChangeGuard } from '@/hooks/useChangeGuard';

export interface TapProps {
  onPress: () => unknown;
  disabled?: boolean;
  /** The press changes the server's data, so while offline it is dimmed and only explains why. */
  changes?: boolean;
}

interface TappableProps extends TapProps, Omit<PressableProps, keyof TapProps> {
  dimsWhenDisabled?: boolean;
}

/** What every control is made of: a role, a 44-point target, a pressed look and the offline guard. */
export function Tappable({
  onPress,
  disabled,
  changes = false,
  dimsWhenDisabled = true,
  role = 'button',
  className,
  ...props
}: TappableProps) {
  const { blocked, guard } = useChangeGuard(changes);
  const press = guard(onPress);

  // A browser presses only buttons with the space bar, but people expect it of every control.
  const onKeyDown = (event: { key?: string; preventDefault: () => void }) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => press()}
      {...(role !== 'button' && { onKeyDown })}
      className={clsx(
        'min-h-11 min-w-11 active:opacity-60 web:scroll-my-10',
        (disabled ? dimsWhenDisabled : blocked) && 'opacity-50',
        className
      )}
      {...props}
    />
  );
}
