import type { ContentChange } from '@sop/domain';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { CardList } from '../../ui/card-list';
import { ChangeCard } from './change-card';

interface ChangeListProps {
  changes: ContentChange[];
  /** What the content is compared with, such as "rev 2". */
  baselineName: string;
  header: ReactNode;
  footer?: ReactNode;
  renderChangeFooter?(change: ContentChange): ReactNode;
}

export function ChangeList({
  changes,
  baselineName,
  header,
  footer,
  renderChangeFooter,
}: ChangeListProps): ReactNode {
  return (
    <CardList
      items={changes}
      getKey={(change) => change.key}
      renderItem={(change) => <ChangeCard change={change} footer={renderChangeFooter?.(change)} />}
      header={
        <>
          {header}
          {changes.length === 0 && (
            <Banner tone="neutral" icon={Equal} title={`Nothing differs from ${baselineName}.`} />
          )}
        </>
      }
      footer={footer}
    />
  );
}
