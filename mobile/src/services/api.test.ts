import { api } from '@folds/contract';
import { AxiosError } from 'axios';

import { currentSession } from '@/stores/session';

import { newPerson, rememberSignIn } from '../../test/people';

import { call } from './api';
import { sendChange } from './changes';
import { http } from './http';
import { endSession, restoreSession } from './session';

async function signIn(changes = {}) {
  const ada = await newPerson('Ada');
  await rememberSignIn(ada, changes);
  await restoreSession();
  return ada;
}

/** Every request that leaves from now on. */
function recordRequests() {
  const requests = [];
  http.interceptors.request.use((request) => (requests.push(request), request));
  return requests;
}

test('five calls that are refused at once share one refresh', async () => {
  const ada = await signIn({ accessToken: 'expired' });
  const requests = recordRequests();

  const answers = await Promise.all(Array.from({ length: 5 }, () => call(api.getMe)));

  expect(answers.map(({ id }) => id)).toEqual(Array(5).fill(ada.id));
  expect(requests.filter(({ url }) => url === '/auth/session')).toHaveLength(1);
  expect(requests.filter(({ url }) => url === '/me')).toHaveLength(10);
  expect(currentSession()).not.toBeNull();
});

test('a refusal carries its code and the message for each field', async () => {
  await signIn();
  await expect(call(api.updateMe, { body: { displayName: ' ' } })).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { displayName: 'Enter your name.' },
  });
});

test('an answer that arrives after signing out is dropped', async () => {
  await signIn();
  const answer = call(api.getMe).catch((error) => error.code);
  await endSession();
  expect(await answer).toBe('signed_out');
});

test('a change keeps its key until it has been answered', async () => {
  await signIn();
  const requests = recordRequests();
  const rename = () => sendChange(api.updateMe, { body: { displayName: 'Ada L' } });

  const losing = http.interceptors.response.use(() => {
    throw new AxiosError('Too slow', AxiosError.ETIMEDOUT);
  });
  await expect(rename()).rejects.toMatchObject({ code: 'timeout' });
  http.interceptors.response.eject(losing);
  await rename();
  await rename();

  const [lost, retried, next] = requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});
