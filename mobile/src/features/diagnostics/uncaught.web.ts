export function onUncaught(listener: (error: unknown) => Promise<void>): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.addEventListener('error', ({ error }) => void listener(error), options);
  window.addEventListener('unhandledrejection', ({ reason }) => void listener(reason), options);
  return () => listening.abort();
}
