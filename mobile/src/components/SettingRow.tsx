import type { Tone } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row, type RowProps } from './Row';

export interface SettingRowProps extends Omit<RowProps, 'leading'> {
  icon: IconName;
  tone?: Tone;
}

export function SettingRow({ icon, tone, ...row }: SettingRowProps) {
  return (
    <Row
      leading={<IconSquare icon={icon} tone={row.destructive ? 'danger' : tone} size={36} />}
      {...row}
    />
  );
}
