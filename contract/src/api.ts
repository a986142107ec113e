import { accountApi } from './account';
import { authApi } from './auth';
import { diagnosticsApiFor } from './diagnostics';
import { foldsApi } from './folds';
import { homeApi } from './home';
import { incidentsApi } from './incidents';
import { itemsApi } from './items';
import { loansApi } from './loans';
import { mediaApi } from './media';
import { notificationsApi } from './notifications';
import { passAlongApi } from './pass-along';
import { tripsApi } from './trips';

const features = {
  ...accountApi,
  ...authApi,
  ...foldsApi,
  ...homeApi,
  ...incidentsApi,
  ...itemsApi,
  ...loansApi,
  ...mediaApi,
  ...notificationsApi,
  ...passAlongApi,
  ...tripsApi,
};

/** Every JSON route that needs a signed-in caller, by name. */
export const api = {
  ...features,
  ...diagnosticsApiFor(Object.keys(features) as (keyof typeof features)[]),
};
export type Api = typeof api;
