import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

interface NoMatchesProps {
  q: string;
  /** Where the search looked: "in this Fold". */
  where: string;
  onClear: () => void;
}

export function NoMatches({ q, where, onClear }: NoMatchesProps) {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message={`Nothing ${where} is called “${q}”. Try a shorter word.`}>
      <Button label="Show everything" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
