import { findCodeDuplicate, type RevisionView } from '@sop/client';
import { isSopActive, listCompetingRevisions } from '@sop/domain';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import GitMerge from 'lucide-react-native/icons/git-merge';
import type { ReactNode } from 'react';

import { useClientQuery } from '../../data/use-client-query';
import { Banner } from '../../ui/banner';
import { routes } from '../navigation/routes';

const LOCATION_TEXTS = { library: '', archive: ', in the Archive,', trash: ', in Trash,' };

function CompetingApprovalsBanner({ sopId, state }: RevisionView): ReactNode {
  const [revision] = listCompetingRevisions(state);
  if (!revision) return null;
  return (
    <Banner
      tone="danger"
      icon={GitMerge}
      title={`Rev ${revision.number} was approved on two phones`}
      message="The texts may differ. Check both in History, then approve a new revision."
      action={{ label: 'Check', onPress: () => router.navigate(routes.history(sopId)) }}
    />
  );
}

function DuplicateCodeBanner({ sopId }: RevisionView): ReactNode {
  const { data: duplicate } = useClientQuery(['codeDuplicate', sopId], (client) =>
    findCodeDuplicate(client, sopId),
  );
  if (!duplicate) return null;
  return (
    <Banner
      tone="attention"
      icon={Copy}
      title="Two procedures have this code"
      message={`“${duplicate.title}”${LOCATION_TEXTS[duplicate.location]} has it too. Give one of them another code.`}
      action={{ label: 'Open it', onPress: () => router.push(routes.detail(duplicate.sopId)) }}
    />
  );
}

/** Shows what a merge of two phones' work left for the user to settle. */
export function MergeBanners({ view }: { view: RevisionView }): ReactNode {
  if (!isSopActive(view.state)) return null;
  return (
    <>
      <CompetingApprovalsBanner {...view} />
      <DuplicateCodeBanner {...view} />
    </>
  );
}
