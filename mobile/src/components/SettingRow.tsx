import type { Tone } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

export interface SettingRowProps extends Omit<RowProps, 'leading' | 'trailing'> {
  icon: IconName;
  tone?: Tone;
  value?: string;
}

export function SettingRow({ icon, tone, value, ...row }: SettingRowProps) {
  return (
    <Row
      leading={<IconSquare icon={icon} tone={row.destructive ? 'danger' : tone} size={36} />}
      trailing={value && <Text variant="detail">{value}</Text>}
      {...row}
    />
  );
}
