import type { Tone } from '@/theme/tokens';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface ShortcutTileProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export function ShortcutTile({ icon, label, tone, onPress }: ShortcutTileProps) {
  return (
    <Card padded={false} onPress={onPress} className="grow items-center gap-2 px-2 py-3.5">
      <IconSquare icon={icon} tone={tone} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
