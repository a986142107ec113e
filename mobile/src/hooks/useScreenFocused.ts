import { NavigationContext } from '@react-navigation/native';
import { startTransition, use, useEffect, useState } from 'react';

/** Whether the enclosing screen is the one in front. Outside any screen, as in a sheet, it is. */
export function useScreenFocused(): boolean {
  const screen = use(NavigationContext);
  const [focused, setFocused] = useState(() => screen?.isFocused() ?? true);

  useEffect(() => {
    if (!screen) return;
    // As a transition, so that the screen which a tap opens is drawn before any other is redrawn.
    const update = () => startTransition(() => setFocused(screen.isFocused()));
    update();
    const stops = [screen.addListener('focus', update), screen.addListener('blur', update)];
    return () => stops.forEach((stop) => stop());
  }, [screen]);

  return focused;
}
