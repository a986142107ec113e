import { signIn } from '@folds/contract';

const departureKey = 'folds.departure';

/** The Navigation API, which older browsers lack. */
const tabHistory = window.navigation as Navigation | undefined;

export const returnUrl = (): string => location.origin + signIn.webReturnPath;

/** Over plain HTTP, a browser offers no hashing except to its own machine. */
export const isSecure = (): boolean => window.isSecureContext;

/** Leaves for the server's page in this tab. The answer arrives as the link that starts the app. */
export async function openAuthPage(url: string): Promise<string | undefined> {
  sessionStorage.setItem(departureKey, tabHistory?.currentEntry?.key ?? '');
  // If the browser brings this page back from memory, the sign-in may have changed meanwhile.
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
  location.assign(url);
  return new Promise(() => {});
}

/** Steps back to where the tab left the app, so that Back never meets a spent sign-in form. */
export async function leaveAuthPages(): Promise<void> {
  const departure = sessionStorage.getItem(departureKey);
  sessionStorage.removeItem(departureKey);
  if (!departure || !tabHistory?.entries().some(({ key }) => key === departure)) return;
  await tabHistory.traverseTo(departure).finished?.catch(() => {});
}
