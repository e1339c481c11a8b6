import { parseWebUrl, type Reference } from '@sop/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import LinkIcon from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { useAction } from '../../data/use-action';
import { useServices } from '../../services/services-context';
import { Card } from '../card';
import { Icon } from '../icon';
import { ListGroup, ListRow } from '../list';
import { Text } from '../text';
import { PhotoView } from './photo';
import { highlightPlaceholders } from './placeholder-text';

export function ReferenceCard({ reference }: { reference: Reference }): ReactNode {
  const { device } = useServices();
  const { runAction } = useAction();
  const { kind, title, url, photo } = reference;
  if (photo) {
    return (
      <Card>
        <PhotoView photo={photo} label={title || 'Reference photo'} />
        {title ? <Text>{highlightPlaceholders(title)}</Text> : null}
      </Card>
    );
  }

  const webUrl = parseWebUrl(url);
  return (
    <ListGroup>
      <ListRow
        icon={kind === 'link' ? LinkIcon : FileText}
        title={title || url}
        description={title ? url : undefined}
        onPress={webUrl ? () => runAction(() => device.openUrl(webUrl)) : undefined}
        trailing={webUrl ? <Icon icon={ExternalLink} size={20} color="textMuted" /> : null}
      />
    </ListGroup>
  );
}
