import { CheckMark } from './CheckMark';
import { Row, type RowProps } from './Row';

interface CheckboxRowProps extends Omit<RowProps, 'onPress'> {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function CheckboxRow({ checked, onChange, leading, ...row }: CheckboxRowProps) {
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      leading={
        <>
          <CheckMark checked={checked} />
          {leading}
        </>
      }
      mark={null}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
