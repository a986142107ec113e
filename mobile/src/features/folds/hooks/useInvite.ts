import { api, type Invite } from '@folds/contract';

import { useChange } from '@/hooks/useChange';
import { useRead } from '@/hooks/useRead';
import { keyOf, queryClient } from '@/services/cache';
import { confirm } from '@/stores/dialogs';

import { askToReplaceCode, askToRevokeCode } from '../consequences';

/** A Fold's live code, which is null where it has none, and the admin's ways to change it. */
export function useInvite(id: string) {
  const request = { params: { id } };
  const query = useRead(api.getInvite, request);
  const creation = useChange(api.createInvite);
  const revocation = useChange(api.revokeInvite);

  const show = (invite: Invite | null) =>
    queryClient.setQueryData(keyOf(api.getInvite, request), invite);
  const create = () => creation.mutate(request, { onSuccess: show });
  const revoke = () => revocation.mutate(request, { onSuccess: () => show(null) });

  return {
    query,
    create,
    creating: creation.isPending,
    revoking: revocation.isPending,
    replace: async () => (await confirm(askToReplaceCode)) && create(),
    revoke: async () => (await confirm(askToRevokeCode)) && revoke(),
  };
}

export type InviteControls = ReturnType<typeof useInvite>;
