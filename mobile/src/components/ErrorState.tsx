import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon="alert-circle-outline" tone="warning" title={title} message={message}>
      {onRetry && <Button label="Try again" variant="secondary" icon="refresh" onPress={onRetry} />}
    </EmptyState>
  );
}
