interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Hears errors that nothing caught. A fatal one ends the app once the listener has settled. */
export function onUncaught(listener: (error: unknown) => Promise<void>): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    void listener(error).finally(() => usual(error, fatal));
  });
  // React Native tracks rejected promises only in development.
  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => ErrorUtils.getGlobalHandler()(reason, false),
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
