import type { Page } from '@playwright/test';

import { button, createAccount, expect } from '../support';

import type { Scene } from './scene';

/** A button to press, by name, or anything else to do. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface Stop {
  page: Page;
  /** Under /app. Without one, the steps go on from the page's last stop. */
  path?: string;
  steps: Step[];
}

const from =
  (page: Page) =>
  (path: string | undefined, ...steps: Step[]): Stop => ({ page, path, steps });

const tab = (name: string | RegExp) => (page: Page) => page.getByRole('tab', { name }).click();
const see = (words: string | RegExp) => (page: Page) =>
  expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
const type = (label: string, text: string) => (page: Page) =>
  page.getByLabel(label, { exact: true }).fill(text);

/** Where the tour stops, under each screen's name in the navigator. */
export function appStops(scene: Scene, visitor: Page): Record<string, Record<string, Stop>> {
  const [full, empty, signedOut] = [scene.me.page, scene.newcomer.page, visitor].map(from);
  const fold = `/folds/${scene.street.id}`;
  const trip = `/trips/${scene.trip.id}`;
  const incident = `/incidents/${scene.incident.id}`;
  const item = ({ id }: { id: string }, ...steps: Step[]) => full(`/items/${id}`, ...steps);
  const loan = ({ id }: { id: string }, ...steps: Step[]) => full(`/loans/${id}`, ...steps);

  return {
    SignIn: { plain: signedOut('/sign-in') },
    ProfileSetup: { blank: signedOut('/sign-in', createAccount) },
    Home: { empty: empty(''), full: full(''), 'new Fold': empty('', 'Create a Fold') },
    Inbox: { empty: empty('/inbox'), full: full('/inbox') },
    Join: { refused: empty('/join', type('Invite code', 'WWWWWWWW'), /^Join/) },
    Fold: {
      empty: full(`/folds/${scene.newFold.id}`),
      'empty, as a member': full(`/folds/${scene.bareFold.id}`),
      items: full(fold),
      members: full(fold, tab(/^Members/)),
      'member menu': full(fold, tab(/^Members/), /^Manage Wolfe/),
      gone: empty(fold),
    },
    FoldSettings: {
      admin: full(`${fold}/settings`),
      edit: full(`${fold}/settings`, /^Edit name/),
      leave: full(`${fold}/settings`, /^Leave this Fold/),
    },
    Invite: { none: full(`/folds/${scene.newFold.id}/invite`), code: full(`${fold}/invite`) },
    ShareItems: { full: full(`/folds/${scene.bareFold.id}/share`) },
    Items: {
      empty: empty('/items'),
      full: full('/items'),
      menu: full('/items', /^Options for Wolfe/),
    },
    NewItem: { 'no Fold': empty('/items/new'), refused: full('/items/new', /^Save/) },
    EditItem: { full: full(`/items/${scene.myItem.id}/edit`) },
    Item: {
      mine: item(scene.myItem),
      photo: item(scene.myItem, 'See the whole photo'),
      'pass along': item(scene.myItem, /^Pass along/),
      theirs: item(scene.theirItem),
      ask: item(scene.theirItem, 'Ask to borrow'),
      'on offer': item(scene.myOffer),
      chosen: item(scene.theirOffer),
      receive: item(scene.theirOffer, 'Confirm handoff'),
    },
    Loans: {
      empty: empty('/loans'),
      lending: full('/loans?tab=lending'),
      borrowing: full('/loans?tab=borrowing', see('Pack for a trip')),
      history: full('/loans?tab=history'),
    },
    Loan: {
      requested: loan(scene.requested),
      decline: loan(scene.requested, 'Decline'),
      accepted: loan(scene.accepted),
      'with an incident': loan(scene.lent),
      overdue: loan(scene.overdue, see('Overdue')),
      extension: loan(scene.overdue, /^Ask to keep it longer/),
      returned: loan(scene.returned),
    },
    NewIncident: { refused: full(`/loans/${scene.overdue.id}/incidents/new`, 'Open incident') },
    Incident: {
      open: full(incident),
      photo: full(incident, 'See photo 1'),
      propose: full(incident, 'Propose something else'),
      'member left': full(`/incidents/${scene.abandonedIncident.id}`, see('Member left')),
    },
    Trips: { empty: empty('/trips'), full: full('/trips'), new: empty('/trips', 'Plan a trip') },
    Trip: {
      empty: full(`/trips/${scene.bareTrip.id}`),
      full: full(trip),
      menu: full(trip, /^More for Wolfe/),
    },
    TripAdd: { loans: full(`${trip}/add`), ask: full(`${trip}/add`, tab('Ask for something')) },
    Settings: { full: full('/settings') },
    EditProfile: { full: full('/settings/profile') },
    DeleteAccount: { plain: full('/settings/delete-account') },
    Privacy: { policy: full('/privacy') },
  };
}

/** The server's own pages, and what the app draws over any screen. */
export function otherStops(scene: Scene, visitor: Page, resetLink: string) {
  const [full, empty, signedOut] = [scene.me.page, scene.newcomer.page, visitor].map(from);
  const follow = (link: string) => (page: Page) => page.goto(link);
  const wrongLogin = [type('Username', 'nobody'), type('Password', 'not the one'), 'Sign in'];
  const goOffline = (page: Page) => page.context().setOffline(true);
  const tapDimmed = (page: Page) => button(page, 'Create a Fold').click({ force: true });

  return {
    Server: {
      'create account': signedOut(undefined, 'Sign out', 'Create account', see('Username')),
      'sign in': signedOut('/sign-in', 'Sign in', ...wrongLogin),
      'change password': full('/settings', /^Change password/, see('Current password')),
      'reset password': signedOut(undefined, follow(resetLink)),
      'spent link': signedOut(undefined, follow(`${resetLink}x`)),
    },
    Offline: { toast: empty('', goOffline, see(/^You’re offline/), tapDimmed) },
  };
}
