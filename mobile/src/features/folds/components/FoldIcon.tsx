import type { FoldKind } from '@folds/contract';

import { IconSquare } from '@/components/IconSquare';

import { foldKinds } from '../kinds';

export function FoldIcon({ kind, size }: { kind: FoldKind; size?: number }) {
  const { icon, tone } = foldKinds[kind];
  return <IconSquare icon={icon} tone={tone} size={size} />;
}
