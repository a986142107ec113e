import { useEffect, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KitProvider } from '@/components/KitProvider';
import { queryClient } from '@/services/cache';
import { useConnection } from '@/stores/connection';

import { reportCrash, screenInFront } from '../reports';

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  // Asked while drawing, because the navigator has gone by the time that an effect runs.
  const [screen] = useState(screenInFront);
  useEffect(() => void reportCrash(error, screen), [error, screen]);

  function startAgain() {
    // A cached answer may be the cause, but offline the cache is all that there is to read.
    if (useConnection.getState().online) queryClient.removeQueries();
    resetErrorBoundary();
  }

  return (
    <KitProvider>
      <View role="main" className="flex-1 px-4">
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Folds couldn’t show that screen. Everything that you had saved is safe.">
          <Button label="Back to Home" onPress={startAgain} />
        </EmptyState>
      </View>
    </KitProvider>
  );
}

/** Goes around the kit's provider, so that a crash inside a sheet is caught too. */
export function CrashBoundary(props: PropsWithChildren<{ onReset: () => void }>) {
  return <ErrorBoundary FallbackComponent={Crashed} {...props} />;
}
