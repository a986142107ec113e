import { readInviteCode } from '@folds/contract';
import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/services/routes';

const linkTable = {
  path: 'app',
  // Whatever a link opens has the tabs underneath, so Back leads somewhere.
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    ProfileSetup: 'welcome',
    Tabs: { screens: { Home: '', Loans: 'loans', Items: 'items', Settings: 'settings' } },
    Inbox: 'inbox',
    Join: 'join',
    Fold: 'folds/:id',
    FoldSettings: 'folds/:id/settings',
    Invite: 'folds/:id/invite',
    ShareItems: 'folds/:foldId/share',
    NewItem: 'items/new',
    Item: 'items/:id',
    EditItem: 'items/:id/edit',
    Loan: 'loans/:id',
    NewIncident: 'loans/:loanId/incidents/new',
    Incident: 'incidents/:id',
    Trips: 'trips',
    Trip: 'trips/:id',
    TripAdd: 'trips/:id/add',
    EditProfile: 'settings/profile',
    DeleteAccount: 'settings/delete-account',
    Privacy: 'privacy',
  },
} satisfies LinkingOptions<StackParams>['config'];

export const homePath = '/app';

/** The part of a link from `/app` on. `folds://join#CODE` and a web link read the same. */
export const pathIn = (url: string): string =>
  url.replace(/^https?:\/\/[^/]+/, '').replace(/^folds:\/\/\/?(app\b\/?)?/, `${homePath}/`);

/** The screens that a link opens for a signed-in person, if it names any. */
export function stateAt(link: string): ReturnType<typeof getStateFromPath> {
  const [path = '', fragment] = link.split('#');
  const state = getStateFromPath<StackParams>(path, linkTable);
  const front = state?.routes.at(-1)?.name;
  if (front === 'SignIn' || front === 'ProfileSetup') return undefined;
  if (front !== 'Join' || !fragment) return state;
  return {
    routes: [{ name: 'Tabs' }, { name: 'Join', params: { code: readInviteCode(fragment) } }],
  };
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  config: linkTable,
  // `openLink` takes the links that arrive, because they may have to wait for a sign-in.
  getInitialURL: () => null,
  subscribe: () => undefined,
  getStateFromPath: (path) => stateAt(path) ?? stateAt(homePath),
  // An invite code must never move into a query, which the server would be sent on a reload.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/(\/join)\?.*/, '$1'),
};
