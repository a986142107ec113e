import { useMutation } from '@tanstack/react-query';

import { queryClient } from '@/services/cache';
import { showToast } from '@/stores/toasts';

/**
 * For a warning that names consequences, which the cache may be too old to know. `run(input, then)`
 * asks the server now. If that fails, a toast says why and `then` never runs.
 */
export function useFreshRead<Input, Data>(read: (input: Input) => Promise<Data>) {
  const { mutate, isPending } = useMutation({
    mutationFn: read,
    onError({ message, gone }) {
      if (gone) void queryClient.invalidateQueries();
      showToast({ message, tone: 'danger' });
    },
  });

  return {
    reading: isPending,
    run: (input: Input, then: (data: Data) => unknown) =>
      mutate(input, { onSuccess: (data) => void then(data) }),
  };
}
