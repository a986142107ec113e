import { errorStatus, type Endpoint, type RequestOf, type ResponseOf } from '@folds/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { forgetRecord, keyOf, queryClient, type AnyRequest } from '@/services/cache';
import { sendChange } from '@/services/changes';
import type { ApiError } from '@/services/errors';
import { showToast } from '@/stores/toasts';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;

interface ChangeOptions<E extends Endpoint, Values extends FieldValues> {
  /** The read that answers in the same shape. The answer goes straight into its cache. */
  updates?: E extends { response: infer Shape } ? Endpoint & { response: Shape } : never;
  /** The server's messages for this form's fields show beside them, in place of a toast. */
  form?: Form<Values>;
  /** Picks out the errors that the screen shows itself, which then get no toast. */
  handles?: (error: ApiError) => boolean;
  /** Sends each change only once the last is answered, so that the latest always wins. */
  inTurn?: boolean;
}

/**
 * Changes something: `useChange(api.acceptLoan, { updates: api.getLoan })`, then
 * `mutate({ params, body }, { onSuccess })`. Whatever is on screen is refetched afterwards.
 */
export function useChange<E extends Endpoint, Values extends FieldValues = FieldValues>(
  endpoint: E,
  { updates, form, handles, inTurn }: ChangeOptions<E, Values> = {}
): UseMutationResult<ResponseOf<E>, ApiError, RequestOf<E>> {
  return useMutation({
    mutationFn: (request: RequestOf<E>) => sendChange(endpoint, request),
    scope: inTurn ? { id: endpoint.path } : undefined,

    onSuccess(answer, request) {
      const written = updates && write(updates, answer, request as AnyRequest);
      if (endpoint.method === 'DELETE') forgetRecord(endpoint.path, request as AnyRequest);
      // A screen that leaves on success goes first, or it would refetch what it has just removed.
      setTimeout(() => void queryClient.invalidateQueries({ predicate: (q) => q !== written }));
    },

    onError(error) {
      if (error.code === 'signed_out') return;
      if (error.transient || showsStaleScreen(error)) void queryClient.invalidateQueries();
      if (handles?.(error) || (form && showBesideFields(error, form))) return;
      showToast({ message: error.message, tone: 'danger' });
    },
  });
}

const showsStaleScreen = ({ body }: ApiError) =>
  body !== undefined && [403, 404, 409].includes(errorStatus[body.code]);

function write(read: Endpoint & { params?: unknown }, answer: unknown, { params }: AnyRequest) {
  const id = (answer as { id?: string }).id ?? params?.id;
  const queryKey = keyOf(read, read.params ? { params: { id } } : {});
  // A read that set out before the change would bring back the old state.
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, answer);
  return queryClient.getQueryCache().find({ queryKey });
}

function showBesideFields<Values extends FieldValues>({ fields }: ApiError, form: Form<Values>) {
  const known = Object.entries(fields).filter(([name]) => name in form.getValues());
  for (const [name, message] of known) form.setError(name as Path<Values>, { message });
  return known.length > 0;
}
