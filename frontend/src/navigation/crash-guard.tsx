import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorState, Screen } from '../components';

/** A screen that crashes leaves the rest of the app, and the outbox, running. */
export function crashGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary
      onError={(error) => console.error('A screen crashed.', error)}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Screen>
          <ErrorState error={error} onRetry={resetErrorBoundary} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
