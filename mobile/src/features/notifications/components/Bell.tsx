import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/IconButton';

/** The way to the inbox, for a screen's header. */
export function Bell({ unread }: { unread: number }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      color="onPrimary"
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      badge={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
