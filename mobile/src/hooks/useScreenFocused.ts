import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Whether the enclosing screen is the one in front. Outside any screen, as in a sheet, it is. */
export function useScreenFocused(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [screen?.addListener('focus', changed), screen?.addListener('blur', changed)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen]
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}
