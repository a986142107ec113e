import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function NoItems({ onAdd }: { onAdd: () => void }) {
  return (
    <EmptyState
      icon="cube-outline"
      title="Nothing listed yet"
      message="Start with something you’d happily lend. You choose which Folds see it.">
      <Button label="List an item" icon="camera-outline" changes onPress={onAdd} />
    </EmptyState>
  );
}
