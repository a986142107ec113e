import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

export function UploadProgress({ progress }: { progress: number }) {
  return (
    <View className="min-h-11 justify-center gap-1.5">
      <ProgressBar label="Uploading" value={progress} max={1} />
      <Text variant="detail">Uploading, {Math.floor(progress * 100)}%</Text>
    </View>
  );
}
