import { listUnfilledNames, type Revision } from '@sop/domain';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { routes } from '../navigation/routes';
import { DraftGeneralComments } from './draft-comments';
import { useDraftContent, useDraftSession } from './draft/draft-session';
import { PlaceholderBanner } from './placeholders/placeholder-banner';

/**
 * Returns what stands above the content of every tab, or null. The reason for a return and its comments
 * stay while the author works through them, until the next submission.
 */
export function useBuilderNotices({ reviews }: Revision): ReactElement | null {
  const { editor } = useDraftSession();
  const nameCount = useDraftContent((content) => listUnfilledNames(content).length);
  const hasUnassignedText = useDraftContent((content) => content.unassignedText !== '');
  const decision = reviews.at(-1)?.decision;
  const isReturned = decision?.kind === 'reviewReturned';
  if (!isReturned && nameCount === 0 && !hasUnassignedText) return null;
  return (
    <View style={styles.notices}>
      {isReturned && (
        <>
          <Banner
            tone="attention"
            icon={Undo2}
            title={`Returned by ${decision.actor.name}`}
            message={decision.reason}
          />
          <DraftGeneralComments />
        </>
      )}
      {nameCount > 0 && <PlaceholderBanner nameCount={nameCount} />}
      {hasUnassignedText && (
        <Banner
          tone="neutral"
          icon={FileInput}
          title="Some imported text is not placed"
          action={{ label: 'View', onPress: () => router.navigate(routes.unassignedText(editor.sopId)) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: 12 } });
