import type { LibraryRow } from '@sop/client';
import { DOCUMENT_TYPE_LABELS } from '@sop/domain';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../data/use-client-query';
import { Badge } from '../../ui/badge';
import { Icon, IconTile } from '../../ui/icon';
import { DOCUMENT_TYPE_ICONS, StatusBadge } from '../../ui/sop/badges';
import { PhotoThumbnail } from '../../ui/sop/photo';
import { highlightPlaceholders } from '../../ui/sop/placeholder-text';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { REVIEW_DUE_APPEARANCES, UNSIGNED_APPEARANCE } from '../control/control-badges';
import { routes } from '../navigation/routes';
import { isStatusEvent, UnsyncedBadge, useUnsyncedEvents } from '../sync/unsynced-events';

const THUMBNAIL_SIZE = 64;

interface SopRowProps {
  row: LibraryRow;
  /** Text such as "2 h ago". */
  timeText: string;
}

function Thumbnail({ row }: { row: LibraryRow }): ReactNode {
  if (row.thumbnail) return <PhotoThumbnail photo={row.thumbnail} size={THUMBNAIL_SIZE} />;
  return <IconTile icon={DOCUMENT_TYPE_ICONS[row.documentType]} size={THUMBNAIL_SIZE} />;
}

export function SopRow({ row, timeText }: SopRowProps): ReactNode {
  const { categories, mode, member } = useWorkspace();
  const isLargeText = useIsLargeText();
  const isTimeAfterRevision = useIsNarrowScreen() || isLargeText;
  const categoryName = categories.find(({ id }) => id === row.categoryId)?.name;
  const unsyncedEvent = useUnsyncedEvents()
    .filter((event) => event.sopId === row.sopId && isStatusEvent(event))
    .at(-1);
  const hasOlderApproval =
    row.approvedRevisionNumber !== null && row.approvedRevisionNumber !== row.revisionNumber;
  const isOlderApprovalInUse =
    hasOlderApproval && !row.isSuspended && row.status !== 'archived' && row.deletedAtMs === null;
  const inUseText = isOlderApprovalInUse ? ` · Rev ${row.approvedRevisionNumber} in use` : '';
  const trailingTimeText = isTimeAfterRevision && timeText ? ` · ${timeText}` : '';
  const reviewAppearance =
    row.reviewStatus && row.reviewStatus !== 'scheduled' && REVIEW_DUE_APPEARANCES[row.reviewStatus];
  // The only member of a solo workspace approved the text, so nobody asks them to sign it.
  const isSignatureRequested = row.isUnsigned && mode === 'team' && !member.isReadOnly;

  return (
    <Touchable onPress={() => router.navigate(routes.detail(row.sopId))} style={styles.row}>
      {!isLargeText && <Thumbnail row={row} />}
      <View style={styles.texts}>
        <View style={styles.codeLine}>
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.code}>
            {row.code ? (
              <Text variant="code" color="textMuted">
                {row.code}
              </Text>
            ) : null}
            {row.code ? ' · ' : ''}
            {categoryName ?? DOCUMENT_TYPE_LABELS[row.documentType]}
          </Text>
          {!isTimeAfterRevision && (
            <Text variant="caption" color="textMuted">
              {timeText}
            </Text>
          )}
          {row.isFavourite && (
            <View role="img" aria-label="Favourite">
              <Icon icon={Star} size={15} color="primary" isFilled />
            </View>
          )}
        </View>
        <Text variant="heading" numberOfLines={3}>
          {highlightPlaceholders(row.title)}
        </Text>
        <View style={styles.statusLine}>
          <StatusBadge status={row.status} />
          <Text variant="caption" color="textMuted">
            {`Rev ${row.revisionNumber}${inUseText}${trailingTimeText}`}
          </Text>
        </View>
        {hasOlderApproval && row.isSuspended && (
          <View style={styles.statusLine}>
            <StatusBadge status="suspended" />
            <Text variant="caption" color="danger">
              Rev {row.approvedRevisionNumber} is suspended
            </Text>
          </View>
        )}
        {(reviewAppearance || isSignatureRequested) && (
          <View style={styles.statusLine}>
            {reviewAppearance && <Badge {...reviewAppearance} />}
            {isSignatureRequested && <Badge {...UNSIGNED_APPEARANCE} />}
          </View>
        )}
        {unsyncedEvent && (
          <View style={styles.statusLine}>
            <UnsyncedBadge kind={unsyncedEvent.kind} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  codeLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  code: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    marginTop: 3,
  },
});
