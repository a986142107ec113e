import { signIn } from '@folds/contract';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { serverAnswers } from '@/services/connection';
import { secret } from '@/services/secrets';
import { beginSession } from '@/services/session';
import { serverUrl } from '@/stores/server';
import { currentSession } from '@/stores/session';

import { isSecure, leaveAuthPages, openAuthPage, returnUrl } from './authPages';

export type SignInIntent = 'sign-in' | 'create';

/** Stored, because the app may be closed or unloaded while the server's page is up. */
const attempt = secret<{ verifier: string; state: string }>('folds.attempt');

export const useSignInFlow = create<{ busy?: SignInIntent; problem?: string }>(() => ({}));

const problems = {
  insecure: 'Signing in needs an https:// address. Ask whoever runs this server for one.',
  unreachable: 'Can’t reach the server. Check your connection, then try again.',
  unfinished: 'Signing in didn’t finish. Try again.',
};

async function challengeFor(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function authorizeUrl(intent: SignInIntent): Promise<string> {
  const [verifier, state] = [randomUUID() + randomUUID(), randomUUID()];
  await attempt.write({ verifier, state });
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: signIn.clientId,
    redirect_uri: returnUrl(),
    state,
    code_challenge: await challengeFor(verifier),
    code_challenge_method: 'S256',
    ...(intent === 'create' && { screen: 'create' }),
  });
  return `${serverUrl()}${signIn.authorizePath}?${query}`;
}

export async function startSignIn(intent: SignInIntent): Promise<void> {
  if (!isSecure()) return useSignInFlow.setState({ problem: problems.insecure });
  useSignInFlow.setState({ busy: intent, problem: undefined });
  try {
    if (!(await serverAnswers(serverUrl()))) {
      return useSignInFlow.setState({ problem: problems.unreachable });
    }
    const link = await openAuthPage(await authorizeUrl(intent));
    if (link) await finishSignIn(link);
  } catch {
    useSignInFlow.setState({ problem: problems.unfinished });
  } finally {
    useSignInFlow.setState({ busy: undefined });
  }
}

export const isReturnLink = (url: string): boolean => url.split(/[?#]/)[0] === returnUrl();

async function redeem(link: string): Promise<void> {
  const answer = new URLSearchParams(/\?([^#]*)/.exec(link)?.[1] ?? '');
  const [code, started] = [answer.get('code'), await attempt.read()];
  // A code that this device did not ask for could sign it in to someone else's account.
  if (!code || answer.get('state') !== started?.state) throw new Error('Not our sign-in.');
  await attempt.erase();
  await beginSession({ code, code_verifier: started.verifier, redirect_uri: returnUrl() });
}

let finishing: Promise<void> | undefined;

/** Takes the link that the server's page returned with. Android delivers it twice. */
export function finishSignIn(link: string): Promise<void> {
  return (finishing ??= (currentSession() ? Promise.resolve() : redeem(link))
    .then(leaveAuthPages)
    .catch(() => useSignInFlow.setState({ problem: problems.unfinished }))
    .finally(() => (finishing = undefined)));
}
