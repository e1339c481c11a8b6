import type { ContentUpdate, DraftEditor } from '@sop/client';
import { listPhotos, type Photo } from '@sop/domain';
import { useEffect, useId, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DialogControls } from '../../ui/dialogs/dialog-provider';
import { ForcedDarkTheme } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useFullScreenDialog } from '../../ui/use-full-screen-dialog';
import { MarkupEditor } from './markup-editor';

interface MarkupDialogProps {
  title: string;
  photo: Photo;
  editor: DraftEditor;
  createUpdate(photo: Photo): ContentUpdate;
  controls: DialogControls<void>;
}

/** A full-screen editor that writes each change to the draft as it is made. */
export function MarkupDialog({ title, photo, editor, createUpdate, controls }: MarkupDialogProps): ReactNode {
  const { isOpen, close } = controls;
  const typingKey = useId();
  const isPhotoInDraft = useStore(editor.store, ({ content }) =>
    listPhotos(content).some(({ mediaId }) => mediaId === photo.mediaId),
  );
  useFullScreenDialog(controls);
  // A further change would put the old photo back over the one that a sync has brought.
  useEffect(() => {
    if (isPhotoInDraft || !isOpen) return;
    showErrorToast('This photo was replaced or removed on another device.');
    close();
  }, [close, isOpen, isPhotoInDraft]);

  return (
    <ForcedDarkTheme>
      <MarkupEditor
        title={title}
        photo={photo}
        onChange={(annotations) => editor.edit(createUpdate({ ...photo, annotations }), typingKey)}
        onClose={() => close()}
      />
    </ForcedDarkTheme>
  );
}
