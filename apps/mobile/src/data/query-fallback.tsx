import { ClientError } from '@sop/client';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState, LoadingState } from '../ui/empty-state';
import { Screen, ScreenHeader, ScreenScroll } from '../ui/screen';
import { formatError } from './format-error';

export function NotFoundState(): ReactNode {
  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title="Nothing here"
      message="It may have been deleted, or it is on another phone."
      action={{ label: 'Go to the Library', onPress: () => router.dismissTo('/') }}
    />
  );
}

export function RoleMissingState({ message }: { message: string }): ReactNode {
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title="Not open to your role"
      message={`${message} A team owner can change your role.`}
      action={{ label: 'Go to the Library', onPress: () => router.dismissTo('/') }}
    />
  );
}

/** The loading or error state of `query`, for a part of a screen. Show it unless `query.isSuccess`. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.isError) return <LoadingState />;
  if (query.error instanceof ClientError && query.error.reason === 'not_found') return <NotFoundState />;
  if (query.error instanceof ClientError && query.error.reason === 'role_missing')
    return <RoleMissingState message="This revision is not approved yet." />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="This could not be loaded"
      message={formatError(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

export function RoleMissingScreen({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        <RoleMissingState message={message} />
      </ScreenScroll>
    </Screen>
  );
}

/** QueryFallback as a whole screen with a back button. */
export function QueryFallbackScreen({ query, title }: { query: UseQueryResult; title?: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        <QueryFallback query={query} />
      </ScreenScroll>
    </Screen>
  );
}
