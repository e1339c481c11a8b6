import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { formatError } from '../../data/format-error';
import { useServices } from '../../services/services-context';
import { EmptyState } from '../../ui/empty-state';
import { createStyles } from '../../ui/theme';

/** It needs no provider, because it is shown when they could not be created. */
export function FailureScreen({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={title}
        message={`${formatError(error)} Your saved work has not been changed.`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { device } = useServices();
  useEffect(() => device.hideSplashScreen(), [device]);
  return <FailureScreen title="Something went wrong" error={error} onRetry={() => void retry()} />;
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  // There is no safe area provider here, so the padding clears the system bars.
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: 24, paddingBottom: 88 },
}));
