/** Hears errors that nothing caught. A fatal one ends the app once the listener has settled. */
export function onUncaught(listener: (error: unknown) => Promise<void>): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    void listener(error).finally(() => usual(error, fatal));
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
