import { SettingRow, type SettingRowProps } from './SettingRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps extends Omit<SettingRowProps, 'onPress' | 'value'> {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function SwitchRow({ checked, onChange, ...row }: SwitchRowProps) {
  return (
    <SettingRow
      role="switch"
      aria-checked={checked}
      mark={<SwitchMark on={checked} />}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
