import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-4 mb-2 flex-row items-center gap-2 rounded-control bg-warning-tint px-3 py-2">
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        You’re offline. Showing what was last loaded.
      </Text>
    </View>
  );
}
