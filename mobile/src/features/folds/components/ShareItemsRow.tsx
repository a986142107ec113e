import { useNavigation } from '@react-navigation/native';

import { SettingRow } from '@/components/SettingRow';

export function ShareItemsRow({ foldId }: { foldId: string }) {
  const navigation = useNavigation();
  return (
    <SettingRow
      icon="cube-outline"
      tone="info"
      title="Share my items"
      subtitle="Pick from what you’ve already listed"
      onPress={() => navigation.navigate('ShareItems', { foldId })}
    />
  );
}
