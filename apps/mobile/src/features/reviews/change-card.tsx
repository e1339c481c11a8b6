import type { ChangeAction, ChangeDetail, ContentChange, Photo } from '@sop/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { CriticalBadge } from '../../ui/sop/badges';
import { PhotoView } from '../../ui/sop/photo';
import { PpePictogram } from '../../ui/sop/ppe';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { DiffText } from './diff-text';

const ACTION_LABELS: Record<ChangeAction, string> = {
  added: 'Added',
  removed: 'Removed',
  edited: 'Edited',
  moved: 'Moved',
};

interface ChangedPhotoProps {
  photo: Photo;
  kind: 'removed' | 'added';
  caption: string;
  subject: string;
}

function ChangedPhoto({ photo, kind, caption, subject }: ChangedPhotoProps): ReactNode {
  return (
    <View style={useStyles().photo}>
      <Text variant="captionStrong" color={kind === 'added' ? 'success' : 'danger'}>
        {caption}
      </Text>
      <PhotoView photo={photo} label={`${subject}, ${caption.toLowerCase()}`} />
    </View>
  );
}

function Detail({ detail, change }: { detail: ChangeDetail; change: ContentChange }): ReactNode {
  const styles = useStyles();
  switch (detail.kind) {
    case 'text':
      return (
        <View>
          {detail.label ? (
            <Text variant="caption" color="textMuted">
              {detail.label}
            </Text>
          ) : null}
          <DiffText segments={detail.segments} />
        </View>
      );
    case 'photo': {
      const { before, after } = detail;
      const { subject } = change;
      const noun = before?.sha256 === after?.sha256 ? 'markup' : 'photo';
      return (
        <View style={styles.photos}>
          {before && (
            <ChangedPhoto
              photo={before}
              kind="removed"
              caption={after ? `Old ${noun}` : 'Photo removed'}
              subject={subject}
            />
          )}
          {after && (
            <ChangedPhoto
              photo={after}
              kind="added"
              caption={before ? `New ${noun}` : 'Photo added'}
              subject={subject}
            />
          )}
        </View>
      );
    }
    case 'ppe': {
      const kind = change.action === 'removed' ? 'removed' : 'added';
      return (
        <View style={[styles.ppe, styles[kind]]}>
          <PpePictogram name={detail.name} size={28} />
          <View style={styles.shrinking}>
            <DiffText segments={[{ kind, text: detail.name }]} />
          </View>
        </View>
      );
    }
  }
}

export function ChangeCard({ change, footer }: { change: ContentChange; footer?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { subject, action, movedFromNumber, isCritical, details } = change;
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textMuted" style={styles.subject}>
          {`${subject} · ${ACTION_LABELS[action]}`}
        </Text>
        {movedFromNumber !== null && (
          <Badge label={`Was number ${movedFromNumber}`} icon={ArrowUpDown} tone="info" />
        )}
        {isCritical && <CriticalBadge />}
      </View>
      {details.map((detail, index) => (
        <Detail key={index} detail={detail} change={change} />
      ))}
      {footer}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  subject: { flexGrow: 1, flexShrink: 1 },
  photos: { flexDirection: 'row', gap: 10 },
  photo: { flex: 1, maxWidth: '50%', gap: 4 },
  ppe: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 5,
    paddingRight: 14,
    borderRadius: RADII.pill,
  },
  shrinking: { flexShrink: 1 },
  removed: { backgroundColor: colors.dangerSubtle },
  added: { backgroundColor: colors.successSubtle },
}));
