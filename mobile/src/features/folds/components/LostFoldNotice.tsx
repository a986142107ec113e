import { Notice } from '@/components/Notice';

import { dismissLostFold, useLostFold } from '../lostFolds';

/** Says why a Fold's screen has just closed. */
export function LostFoldNotice() {
  const lost = useLostFold(({ lost }) => lost);
  if (!lost) return null;
  return (
    <Notice
      tone="warning"
      title={lost.name ? `You’re no longer in ${lost.name}` : 'That Fold isn’t one of yours'}
      message={
        lost.name
          ? 'You were removed, or the Fold was deleted. Your items are still yours, and loans under way carry on.'
          : 'Only its members can open it. Ask its admin for an invite code.'
      }
      action={{ label: 'Got it', onPress: dismissLostFold }}
    />
  );
}
