import * as Linking from 'expo-linking';

/**
 * The link that started the app, if one did. `getInitialURL` would miss the return from signing in
 * when Android has killed the app behind the browser, and then revives it with its first intent.
 */
export function launchLink(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

/** Hears of links that are opened while the app runs. */
export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    // Android can build the app's screens anew, as after a change of text size.
    Linking.clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

/** Puts a path in the address bar, where there is one. */
export const showPath: (path: string) => void = () => {};

/** Has the browser ask before a reload, where there is one. Returns the way to stop. */
export const warnBeforeUnload = (): (() => void) => () => {};
