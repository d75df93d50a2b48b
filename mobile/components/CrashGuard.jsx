import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useColors } from '../hooks/theme';
import { EmptyState } from './EmptyState';

/** Keeps a crash inside one screen, and offers a way back. */
export function CrashGuard({ action = 'Try again', onReset, children }) {
  const { page } = useColors();
  const fallback = ({ resetErrorBoundary }) => (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: page }}>
      <EmptyState
        icon="bandage-outline"
        title="This screen hit a snag"
        message="Everything you saved is safe."
        action={action}
        onAction={resetErrorBoundary}
      />
    </View>
  );

  return (
    <ErrorBoundary fallbackRender={fallback} onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}
