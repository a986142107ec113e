import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { warnings } from 'react-native-css-interop/dist/runtime/native/globals';

import { queryClient } from '@/services/cache';
import { navigationRef } from '@/services/routes';
import { signOut } from '@/services/session';

import { newLogin, newSession } from '../../../e2e/support/accounts';
import { dayIn, drillAmong, on } from '../../../e2e/support/lending';
import { keychain, launch, newPerson, openAs, openLink, serverUrl } from '../../test/app';

/** Ada has Ben's drill, which she has damaged and packed, and lends a tent in a Fold of her own. */
async function setScene() {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const { fold, item: drill, lendTo } = await drillAmong(ben, ada);
  const loan = await lendTo(ada);
  const photoPath = await ada.uploadPhoto('tent');
  const family = await ada.call('createFold', { body: { name: 'Cousins', kind: 'family' } });
  const tent = await ada.call('createItem', {
    body: { name: 'Tent', photoPath, foldIds: [family.id] },
  });
  const incident = await ada.call('openIncident', {
    ...on(loan),
    body: { type: 'damaged', description: 'The chuck slips.', proposal: 'repair' },
  });
  const trip = await ada.call('createTrip', {
    body: { name: 'Lake', startDate: dayIn(1), endDate: dayIn(3) },
  });
  await ada.call('putTripItem', { params: { id: trip.id, loanId: loan.id }, body: {} });
  return { ada, fold, family, drill, tent, loan, incident, trip };
}

/** Each screen's link, words that it shows once loaded, and the button of a sheet that it has. */
const screensIn = ({ fold, family, drill, tent, loan, incident, trip }) => ({
  Home: ['', /Maple Street/],
  Loans: ['loans', /Borrowing/],
  Items: ['items', /Tent/],
  Settings: ['settings', /Ada/],
  Inbox: ['inbox', /Drill/],
  Join: ['join#AB23CD45', /code/],
  Fold: [`folds/${fold.id}`, /Drill/],
  FoldSettings: [`folds/${family.id}/settings`, /Cousins/],
  Invite: [`folds/${family.id}/invite`, /Cousins/],
  ShareItems: [`folds/${fold.id}/share`, /Tent/],
  NewItem: ['items/new', /Cousins/],
  EditItem: [`items/${tent.id}/edit`, /Cousins/],
  Item: [`items/${drill.id}`, /Charge it/, /^Ask/],
  Loan: [`loans/${loan.id}`, /Ben/],
  NewIncident: [`loans/${loan.id}/incidents/new`, /incident/i],
  Incident: [`incidents/${incident.id}`, /The chuck slips/],
  Trips: ['trips', /Lake/, 'New trip'],
  Trip: [`trips/${trip.id}`, /Drill/],
  TripAdd: [`trips/${trip.id}/add`, /trip/],
  EditProfile: ['settings/profile', /name/i],
  DeleteAccount: ['settings/delete-account', /Drill/],
  Privacy: ['privacy', /crash/i],
});

const namesIn = (state): string[] =>
  state.routeNames.flatMap((name) => {
    const inner = state.routes.find((route) => route.name === name)?.state;
    return inner ? namesIn(inner) : name;
  });

/** A browser shows a string anywhere, but a phone throws unless it is inside a Text. */
const looseStrings = (node, parent = '') =>
  typeof node === 'string'
    ? [node].filter(() => parent !== 'Text')
    : (node.children ?? []).flatMap((child) => looseStrings(child, node.type));

async function isDrawn(name: string, words: RegExp | string) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
  await screen.findAllByText(words);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect({
    name,
    failedReads: queryClient.getQueryCache().findAll({ predicate: ({ state }) => !!state.error }),
    crashed: !navigationRef.isReady(),
    looseStrings: looseStrings({ children: [screen.toJSON()].flat() }),
    webOnlyClasses: [...warnings.keys()],
  }).toEqual({ name, failedReads: [], crashed: false, looseStrings: [], webOnlyClasses: [] });
}

test('every screen of a signed-in person is drawn', async () => {
  const scene = await setScene();
  const screens = screensIn(scene);
  await openAs(scene.ada);
  await waitFor(() =>
    expect(namesIn(navigationRef.getRootState()).sort()).toEqual(Object.keys(screens).sort())
  );

  for (const [name, [path, words, sheet]] of Object.entries(screens)) {
    await openLink(`folds://${path}`);
    await isDrawn(name, words);
    if (sheet) {
      fireEvent.press(screen.getAllByRole('button', { name: sheet })[0]);
      await screen.findByRole('button', { name: 'Close' });
      await isDrawn(name, /date|Until/);
    }
    if (navigationRef.canGoBack()) act(navigationRef.goBack);
  }
}, 180_000);

test('so are the screens that come before', async () => {
  const newcomer = await newSession(serverUrl, newLogin(), true);
  keychain.set('folds.session', JSON.stringify(newcomer));
  await launch();
  await isDrawn('ProfileSetup', /profile/);
  expect(namesIn(navigationRef.getRootState())).toEqual(['ProfileSetup']);

  await act(signOut);
  await isDrawn('SignIn', 'Sign in');
  expect(namesIn(navigationRef.getRootState())).toEqual(['SignIn', 'Privacy']);
});
