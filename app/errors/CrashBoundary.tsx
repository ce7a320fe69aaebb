import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../components/EmptyState';
import { Fill } from '../components/layout';
import { useServices } from '../ServicesContext';
import { useTheme } from '../theme/ThemeContext';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Fill style={{ backgroundColor: useTheme().colors.background }}>
      <EmptyState
        icon="construct"
        tone="warning"
        title="Something went wrong"
        message="Your meetings are safe, and your sharing choices haven’t changed."
        action={{ label: 'Back to meetings', onPress: resetErrorBoundary }}
      />
    </Fill>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { errorReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => void errorReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
