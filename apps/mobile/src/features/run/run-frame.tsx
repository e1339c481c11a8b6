import type { RevisionView } from '@sop/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import type { ScrollTrackingProps } from './use-scroll-end';

/** The header's width for its two buttons and a title such as "Step 12 of 40". */
const RESERVED_HEADER_WIDTH = 230;

/** What every page of a run has in common. */
export interface RunContext {
  view: RevisionView;
  /** Why the last write failed, or null. */
  writeError: string | null;
  onClose(): void;
}

interface RunFrameProps {
  context: RunContext;
  title: string;
  /** The number of filled segments in the progress bar. Without it there is no bar. */
  stepNumber?: number;
  headerButton?: ReactNode;
  footer: ReactNode;
  scrollProps?: ScrollTrackingProps;
  children: ReactNode;
}

/** Returns what has taken the revision out of use since its run began, or null. */
export function getOutOfUseWarning({ state, revision }: RevisionView): string | null {
  // A suspension has a page of its own.
  if (revision.suspension) return null;
  if (state.deletion) return 'This procedure was moved to Trash';
  if (state.archival) return 'This procedure was archived';
  const { approvedRevision } = state;
  if (!approvedRevision || approvedRevision.id === revision.id) return null;
  return `Rev ${approvedRevision.number} has replaced rev ${revision.number}`;
}

export function RunFrame(props: RunFrameProps): ReactNode {
  const { context, title, stepNumber, headerButton, footer, scrollProps, children } = props;
  const { view, writeError, onClose } = context;
  const { content, revision } = view;
  const maxReferenceWidth = useWindowDimensions().width - RESERVED_HEADER_WIDTH;
  const warning = getOutOfUseWarning(view);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen footer={footer}>
      <ScreenHeader title={title} backKind="close" onBack={onClose}>
        <View
          style={[styles.reference, { maxWidth: maxReferenceWidth }, !headerButton && styles.lastInHeader]}
        >
          {[content.code, `Rev ${revision.number}`].map((text, index) => (
            <Text key={index} variant="code" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {text}
            </Text>
          ))}
        </View>
        {headerButton}
      </ScreenHeader>
      <View style={styles.pinned}>
        {stepNumber !== undefined && (
          <ProgressBar label="Progress" value={stepNumber} total={content.steps.length} />
        )}
        {warning !== null && (
          <Banner
            tone="attention"
            icon={TriangleAlert}
            title={warning}
            message="Go on only if it is still safe."
          />
        )}
        {writeError !== null && (
          <Banner tone="danger" icon={CircleAlert} title="That was not saved" message={writeError} />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.content} {...scrollProps}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reference: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 10 },
  lastInHeader: { marginRight: 12 },
  pinned: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  content: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 6 },
});
