import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/**
 * The browser logs each refused or failed request by itself, and tests cause those on purpose. A
 * file that is missing from the app is never on purpose.
 */
function isFailedCall(message: ConsoleMessage, origin: string) {
  const isAppFile = message.location().url.startsWith(`${origin}/app/`);
  const isMissing = message.text().includes('status of 404');
  return message.text().startsWith('Failed to load resource') && !(isAppFile && isMissing);
}

/** Notes each time that a page, popup or worker reaches past `origin`, throws or logs an error. */
export function createGuard(origin: string) {
  const reached: string[] = [];
  const errors: string[] = [];
  let expected: RegExp | undefined;

  function noteAddress(address: string) {
    const url = new URL(address);
    if (url.origin !== origin && url.protocol !== 'data:') reached.push(`Reached ${address}`);
  }

  return {
    watch(context: BrowserContext) {
      context.on('request', (request) => noteAddress(request.url()));
      context.on('page', (page) => page.on('websocket', (socket) => noteAddress(socket.url())));
      context.on('weberror', (thrown) => errors.push(`Threw ${thrown.error().stack}`));
      context.on('console', (message) => {
        if (message.type() !== 'error' || isFailedCall(message, origin)) return;
        errors.push(`Logged ${message.text()} at ${message.location().url}`);
      });
    },
    /** For a test that makes the app fail: lets errors that match `pattern` pass. */
    expectErrors: (pattern: RegExp) => void (expected = pattern),
    faults: () => [...reached, ...errors.filter((error) => !expected?.test(error))],
  };
}

export type Guard = ReturnType<typeof createGuard>;
