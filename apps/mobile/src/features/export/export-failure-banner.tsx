import type { RevisionView } from '@sop/client';
import { canEditDraft } from '@sop/domain';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { usePermission } from '../../data/use-permission';
import { Banner } from '../../ui/banner';
import { routes } from '../navigation/routes';
import type { ExportFailure } from './use-export';

/** A photo is never left out silently, so the way forward is to replace it. */
function getPhotoRemedy({ sopId, state, revision }: RevisionView): {
  advice: string;
  action: { label: string; onPress(): void };
} {
  if (canEditDraft(state) && state.openRevision?.id === revision.id) {
    return {
      advice: 'Replace or remove it, then export again.',
      action: { label: 'Edit', onPress: () => router.dismissTo(routes.builder(sopId)) },
    };
  }
  return {
    advice: revision.approval
      ? 'If trying again does not help, replace it in a new revision.'
      : 'If trying again does not help, withdraw this revision from review and replace it.',
    action: { label: 'Open', onPress: () => router.dismissTo(routes.detail(sopId, revision.id)) },
  };
}

interface ExportFailureBannerProps {
  failure: ExportFailure;
  /** The revision whose photos were exported, if any were. */
  view?: RevisionView;
}

export function ExportFailureBanner({ failure, view }: ExportFailureBannerProps): ReactNode {
  const canEditDrafts = usePermission('editDrafts');
  const remedy = view && failure.isPhotoUnreadable && canEditDrafts ? getPhotoRemedy(view) : undefined;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title="Nothing was exported"
      message={remedy ? `${failure.message} ${remedy.advice}` : failure.message}
      action={remedy?.action}
    />
  );
}
