import { accountApi } from './account';
import { authApi } from './auth';
import { diagnosticsApi } from './diagnostics';
import { foldsApi } from './folds';
import { homeApi } from './home';
import { incidentsApi } from './incidents';
import { itemsApi } from './items';
import { loansApi } from './loans';
import { mediaApi } from './media';
import { notificationsApi } from './notifications';
import { passAlongApi } from './pass-along';
import { tripsApi } from './trips';

/** Every JSON route that needs a signed-in caller, by name. */
export const api = {
  ...accountApi,
  ...authApi,
  ...diagnosticsApi,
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
export type Api = typeof api;
