import { api } from '@folds/contract';

import { keyOf, queryClient } from '@/services/cache';

import { forgetOtherFolds } from './lostFolds';

const itemKey = (id) => keyOf(api.getItem, { params: { id } });

afterEach(() => queryClient.clear());

test('an item leaves the cache with its Fold, even if the Fold was never opened', () => {
  queryClient.setQueryData(itemKey('drill'), { foldIds: ['lost'] });
  queryClient.setQueryData(itemKey('tent'), { foldIds: ['kept'] });

  forgetOtherFolds([{ id: 'kept' }]);

  expect(queryClient.getQueryData(itemKey('drill'))).toBeUndefined();
  expect(queryClient.getQueryData(itemKey('tent'))).toEqual({ foldIds: ['kept'] });
});
