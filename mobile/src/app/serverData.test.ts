import { api } from '@folds/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';

import { useFoldItems } from '@/features/items/hooks/useFoldItems';
import { useChange } from '@/hooks/useChange';
import { cachedRow, usePages } from '@/hooks/usePages';
import { useRead } from '@/hooks/useRead';
import { call } from '@/services/api';
import { keyOf, queryClient } from '@/services/cache';
import { http } from '@/services/http';
import { keepReadsFresh } from '@/services/refetching';
import { restoreSession } from '@/services/session';
import { useToasts } from '@/stores/toasts';

import { drillAmong, on } from '../../../e2e/support/lending';
import { timeOutOnce } from '../../test/network';
import { newPerson, rememberSignIn } from '../../test/people';

const wrapper = (props) => createElement(QueryClientProvider, { client: queryClient, ...props });
const mount = (hook) => renderHook(hook, { wrapper }).result;
const settled = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
const toast = () => useToasts.getState().current?.message;
const stored = () => AsyncStorage.getItem('folds.cache');

/** Ada lends a drill, and Ben is signed in on this phone. */
async function street(session = {}) {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const scene = await drillAmong(ada, ben);
  await rememberSignIn(ben, session);
  await restoreSession();
  return { ada, ben, ...scene };
}

/** Shows `watch` each request that leaves during the rest of the test. */
const watchers = [];
const onRequest = (watch) =>
  watchers.push(http.interceptors.request.use((request) => (watch(request), request)));
afterEach(() => watchers.splice(0).forEach((id) => http.interceptors.request.eject(id)));

test('a record that answers 404 leaves every list and the stored cache', async () => {
  const { ada, fold, item } = await street();
  const list = mount(() => usePages(api.listFoldItems, { ...on(fold), query: {} }));
  const read = mount(() => ({ ...useRead(api.getItem, on(item)) }));
  await waitFor(async () => expect(await stored()).toContain('Charge it'));
  await waitFor(() => expect(list.current.data).toHaveLength(1));

  await ada.call('archiveItem', on(item));
  await act(() => read.current.refetch());

  await waitFor(() => expect(list.current.data).toEqual([]));
  expect(read.current).toMatchObject({ data: undefined, error: { gone: true } });
  expect(cachedRow(api.listFoldItems, item.id)).toBeUndefined();
  await waitFor(async () => expect(await stored()).not.toContain('Drill'));
});

test('an item that is no longer shared is forgotten when its Fold is refreshed', async () => {
  const { ada, fold, item } = await street();
  queryClient.setQueryData(keyOf(api.getItem, on(item)), await call(api.getItem, on(item)));
  const filtered = renderHook(() => useFoldItems(fold.id, '', true), { wrapper });
  const grid = mount(() => useFoldItems(fold.id, '', false));
  await settled();
  filtered.unmount();
  await waitFor(async () => expect(await stored()).toContain('Charge it'));

  await ada.call('archiveItem', on(item));
  await act(() => grid.current.refetch());
  await waitFor(async () => expect(await stored()).not.toContain('Drill'));
});

test('the last rows stay up during a search, but never stand in for another list', async () => {
  const { ben, fold, ask } = await street();
  await ask(ben);
  const rowsOnTurning = async (endpoint, from, to) => {
    const options = { wrapper, initialProps: from };
    const { result, rerender } = renderHook((request) => usePages(endpoint, request), options);
    await waitFor(() => expect(result.current.data).toHaveLength(1));
    rerender(to);
    const rows = result.current.data;
    await settled();
    return rows;
  };
  const tab = (tab) => ({ query: { tab } });
  const grid = (query) => ({ ...on(fold), query });

  expect(await rowsOnTurning(api.listLoans, tab('borrowing'), tab('history'))).toBeUndefined();
  expect(await rowsOnTurning(api.listFoldItems, grid({}), grid({ q: 'saw' }))).toHaveLength(1);
});

test('a change that answers 409 says why, and refetches the screen', async () => {
  const { ada, ben, ask } = await street();
  const loan = await ask(ben);
  const read = mount(() => useRead(api.getLoan, on(loan)).data);
  const change = mount(() => useChange(api.cancelLoan));
  await waitFor(() => expect(read.current?.state).toBe('requested'));

  await ada.call('declineLoan', on(loan));
  act(() => change.current.mutate({ ...on(loan), body: {} }));

  await waitFor(() => expect(read.current.state).toBe('declined'));
  expect(toast()).toBe(change.current.error.message);
});

test('a read that has no answer in 15 seconds says so, and keeps what it had', async () => {
  const { item } = await street();
  keepReadsFresh();
  const read = mount(() => ({ ...useRead(api.getItem, on(item)) }));
  await waitFor(() => expect(read.current.data).toBeDefined());

  const limits = [];
  onRequest(({ timeout }) => limits.push(timeout));
  timeOutOnce(`/items/${item.id}`);
  await act(() => read.current.refetch());

  expect(limits).toEqual([15_000]);
  expect(toast()).toBe('The server took too long to answer. Try again.');
  expect(read.current.data.name).toBe('Drill');
});

test('a token that has run out is renewed before it is sent', async () => {
  await street({ expiresAt: 0 });
  const paths = [];
  onRequest(({ url }) => paths.push(url));
  mount(() => [useRead(api.getMe), useRead(api.getHome)]);
  await settled();
  expect(paths).toEqual(['/auth/session', '/me', '/home']);
});

test('a long list refreshes the rows in view, and the rest as they come into it', async () => {
  const { ada, fold, item } = await street();
  const add = (name) =>
    ada.call('createItem', { body: { name, photoPath: item.photoPath, foldIds: [fold.id] } });
  for (const name of 'ABCDEFGHI') await add(name);
  const list = mount(() => usePages(api.listFoldItems, { ...on(fold), query: { limit: 2 } }));
  const names = () => list.current.data?.map(({ name }) => name).join(' ');
  const show = (first, last = first) => act(async () => list.current.show({ first, last }));

  await show(0);
  await waitFor(() => expect(names()).toBe('I H G F E D C B A Drill'));
  await waitFor(async () => expect(await stored()).toContain('"name":"D"'));
  expect(await stored()).not.toContain('"name":"C"');

  let requests = 0;
  onRequest(() => requests++);
  await add('New');
  await ada.call('updateItem', { ...on(item), body: { name: 'Saw' } });
  await show(9);
  await act(() => list.current.refetch());
  await waitFor(() => expect(names()).toBe('I H G F E D C B A Saw'));
  expect(requests).toBe(1);

  for (let row = 0; row <= 10; row += 2) {
    await show(row);
    await settled();
  }
  await waitFor(() => expect(names()).toBe('New I H G F E D C B A Saw'));
});
