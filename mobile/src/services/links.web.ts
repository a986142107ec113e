export const launchLink = (): string | null => location.href;

/** Any other link loads the page afresh, but one that differs only in its fragment does not. */
export function onLink(listener: (url: string) => void): () => void {
  const changed = ({ newURL }: HashChangeEvent) => listener(newURL);
  window.addEventListener('hashchange', changed);
  return () => window.removeEventListener('hashchange', changed);
}

export const showPath = (path: string): void => history.replaceState(history.state, '', path);

export function warnBeforeUnload(): () => void {
  const warn = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
