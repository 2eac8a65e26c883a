import type { ReactElement, ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../components';

type Props = {
  isLoading: boolean;
  error: unknown;
  retry: () => void;
  /** Shown when loading went well, and what was wanted isn't there. */
  children?: ReactElement;
};

export function NotLoaded({
  isLoading,
  error,
  retry,
  children,
}: Props): ReactNode {
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return (!isLoading && children) || <LoadingState />;
}
