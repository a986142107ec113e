import * as Linking from 'expo-linking';

/** The link that started the app, if one did. */
export const launchLink = (): Promise<string | null> => Linking.getInitialURL();

/** Hears of links that are opened while the app runs. */
export function onLink(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Puts a path in the address bar, where there is one. */
export const showPath: (path: string) => void = () => {};

/** Has the browser ask before a reload, where there is one. Returns the way to stop. */
export const warnBeforeUnload = (): (() => void) => () => {};
