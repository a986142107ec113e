import { shadows } from '@/theme/tokens';

import { Icon } from './Icon';
import { Tappable, type TapProps } from './Tappable';

export interface AddButtonProps extends TapProps {
  label: string;
}

export function AddButton({ label, ...props }: AddButtonProps) {
  return (
    <Tappable
      aria-label={label}
      style={shadows.floating}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary"
      {...props}>
      <Icon name="add" size={30} color="onPrimary" />
    </Tappable>
  );
}
