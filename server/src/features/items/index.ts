import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { shareItems } from './audience';
import { getItem, listMyItems } from './detail';
import { listFoldItems } from './grid';
import { createItem, deleteItem, setArchived, updateItem } from './items';

export const items: Feature = {
  routes({ handle }) {
    handle(api.listFoldItems, (caller, { params, query }) =>
      listFoldItems(caller, params.id, query)
    );
    handle(api.shareItems, (caller, { params, body }) =>
      shareItems(caller, params.id, body.itemIds)
    );
    handle(api.listMyItems, (caller, { query }) => listMyItems(caller, query));
    handle(api.createItem, (caller, { body }) => createItem(caller, body));
    handle(api.getItem, (caller, { params }) => getItem(caller, params.id));
    handle(api.updateItem, (caller, { params, body }) => updateItem(caller, params.id, body));
    handle(api.deleteItem, (caller, { params }) => deleteItem(caller, params.id));
    handle(api.archiveItem, (caller, { params }) => setArchived(caller, params.id, true));
    handle(api.restoreItem, (caller, { params }) => setArchived(caller, params.id, false));
  },
};
