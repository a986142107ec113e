import type { Tone } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

interface CountTileProps {
  count: number | string;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function CountTile({ count, label, tone = 'brand', onPress }: CountTileProps) {
  return (
    <Card padded={false} onPress={onPress} className="grow items-center px-2 py-3.5">
      <Text variant="display" color={tone}>
        {count}
      </Text>
      <Text variant="detail" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
