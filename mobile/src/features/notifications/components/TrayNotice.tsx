import { Notice } from '@/components/Notice';

import { useTrayBlocked } from '../hooks/useTrayBlocked';

/** Offers to turn the phone's notifications on, while they are off. */
export function TrayNotice() {
  const { blocked, unblock } = useTrayBlocked();
  if (!blocked) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message="Notifications are off, so you hear of a request only when you open Folds."
      action={{ label: 'Turn on notifications', onPress: unblock }}
    />
  );
}
