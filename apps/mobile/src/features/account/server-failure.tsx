import { isServerError, ServerError, type ServerErrorReason } from '@sop/client';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatError } from '../../data/format-error';
import { QueryFallback } from '../../data/query-fallback';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import type { FormFailure } from './use-form-action';

const UNAVAILABLE_TITLE = 'Team features unavailable';
const UNAVAILABLE_REASONS: ServerErrorReason[] = [
  'unreachable',
  'response_invalid',
  'unavailable',
  'internal',
];
const SIGN_IN_ACTION = { label: 'Sign in', onPress: () => router.navigate('/sign-in') };

function isUnavailableError(error: unknown): boolean {
  return error instanceof ServerError && UNAVAILABLE_REASONS.includes(error.reason);
}

export function UnavailableBanner({ message, onRetry }: { message: string; onRetry?(): void }): ReactNode {
  const action = onRetry && { label: 'Retry', onPress: onRetry };
  return (
    <View role="alert">
      <Banner tone="attention" icon={CloudOff} title={UNAVAILABLE_TITLE} message={message} action={action} />
    </View>
  );
}

export function FailureBanner({
  failure,
  onRetry,
}: {
  failure: FormFailure | null;
  onRetry?(): void;
}): ReactNode {
  if (!failure) return null;
  const { error, message } = failure;
  if (isServerError(error, 'session_ended'))
    return <Banner tone="attention" icon={LogIn} title={message} action={SIGN_IN_ACTION} />;
  if (isUnavailableError(error)) return <UnavailableBanner message={message} onRetry={onRetry} />;
  return <Banner tone="danger" icon={CircleAlert} title={message} />;
}

/** The failure of `query`, for a screen that has something to show without it. */
export function QueryFailureBanner({ query }: { query: UseQueryResult }): ReactNode {
  const failure = query.isError ? { error: query.error, message: formatError(query.error) } : null;
  return <FailureBanner failure={failure} onRetry={() => void query.refetch()} />;
}

export function SignedOutState(): ReactNode {
  return (
    <EmptyState
      icon={LogIn}
      title="Sign in to continue"
      message="This needs your team account."
      action={SIGN_IN_ACTION}
    />
  );
}

function ServerQueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  if (isServerError(query.error, 'session_ended')) return <SignedOutState />;
  if (!isUnavailableError(query.error)) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="attention"
      title={UNAVAILABLE_TITLE}
      message={formatError(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

/** The loading, offline and error states of a screen that needs the server. */
export function ServerFallbackScreen({ query, title }: { query: UseQueryResult; title: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        <ServerQueryFallback query={query} />
      </ScreenScroll>
    </Screen>
  );
}
