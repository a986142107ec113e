import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="grow items-center justify-center py-12">
      <ActivityIndicator aria-label={label} size="large" color={usePalette().brand} />
    </View>
  );
}
