import { View } from 'react-native';

import { Text } from '@/components/Text';

export function UploadProgress({ progress }: { progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-11 justify-center gap-1.5">
      <View className="h-2 overflow-hidden rounded-full bg-brand-tint">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="detail">Uploading, {percent}%</Text>
    </View>
  );
}
