import { Screen } from '@/components/Screen';
import { Inbox } from '@/features/notifications/components/Inbox';

export function InboxScreen() {
  return (
    <Screen title="Inbox" scroll={false}>
      <Inbox />
    </Screen>
  );
}
