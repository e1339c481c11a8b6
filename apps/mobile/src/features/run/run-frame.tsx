import type { RevisionView } from '@sop/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen, ScreenHeader } from '../../ui/screen';
import { formatRevisionReference } from '../../ui/sop/sop-heading';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import type { ScrollTrackingProps } from './use-scroll-end';

const HEADER_BUTTONS_WIDTH = 104;
/** The width of "Step 200 of 200", which must never be truncated, and the limit of its font scale. */
const TITLE_WIDTH = 132;
const MAX_TITLE_SCALE = 1.3;
/** With less room than this in the header, the code and the revision go above the content. */
const MIN_REFERENCE_WIDTH = 80;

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
  const { width, fontScale } = useWindowDimensions();
  const maxReferenceWidth = width - HEADER_BUTTONS_WIDTH - TITLE_WIDTH * Math.min(fontScale, MAX_TITLE_SCALE);
  const isReferenceInHeader = maxReferenceWidth >= MIN_REFERENCE_WIDTH;
  const warning = getOutOfUseWarning(view);
  // In large text a pinned warning would leave no room for the step, so it scrolls with it.
  const isLargeText = useIsLargeText();
  const warningBanner = warning !== null && (
    <Banner tone="attention" icon={TriangleAlert} title={warning} message="Go on only if it is still safe." />
  );
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen footer={footer}>
      <ScreenHeader title={title} backKind="close" onBack={onClose}>
        {isReferenceInHeader && (
          <View
            style={[styles.reference, { maxWidth: maxReferenceWidth }, !headerButton && styles.lastInHeader]}
          >
            {[content.code, `Rev ${revision.number}`].map((text, index) => (
              <Text
                key={index}
                variant="code"
                color="textMuted"
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={1.2}
              >
                {text}
              </Text>
            ))}
          </View>
        )}
        {headerButton}
      </ScreenHeader>
      <View style={styles.pinned}>
        {stepNumber !== undefined && (
          <ProgressBar label="Progress" value={stepNumber} total={content.steps.length} />
        )}
        {!isLargeText && warningBanner}
        {writeError !== null && (
          <Banner tone="danger" icon={CircleAlert} title="That was not saved" message={writeError} />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.content} {...scrollProps}>
        {!isReferenceInHeader && (
          <Text variant="code" color="textMuted">
            {formatRevisionReference(content.code, revision.number)}
          </Text>
        )}
        {isLargeText && warningBanner}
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
