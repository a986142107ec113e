import { View } from 'react-native';

import { Text } from '@/components/Text';

/** A person's own words. */
export function Quote({ text, by }: { text: string; by?: string }) {
  return (
    <View className="max-w-full self-start rounded-control rounded-tl-sm bg-neutral-tint px-3 py-2">
      {by && (
        <Text variant="tag" color="neutral">
          {by}
        </Text>
      )}
      <Text variant={by ? 'body' : 'detail'} color="ink" selectable>
        {text}
      </Text>
    </View>
  );
}
