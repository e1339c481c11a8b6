import type { ContentUpdate } from '@sop/client';
import type { Photo } from '@sop/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useServices } from '../../../services/services-context';
import type { Choice } from '../../../ui/dialogs/choice-list';
import { useShowDialog } from '../../../ui/dialogs/dialog-provider';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { CameraDialog } from '../../capture/camera-dialog';
import { useStorePhoto } from '../../capture/use-store-photo';
import { MarkupDialog } from '../../markup/markup-dialog';
import { useDraftSession } from './draft-session';
import { editWithUndoToast, formatPhotoChange } from './edit-toasts';

type PhotoAction = 'camera' | 'gallery' | 'markup' | 'remove';

const SOURCE_CHOICES: Choice<PhotoAction>[] = [
  { value: 'camera', icon: Camera, label: 'Take a photo' },
  { value: 'gallery', icon: Images, label: 'Choose from gallery' },
];
const MARKUP_CHOICE: Choice<PhotoAction> = {
  value: 'markup',
  icon: PenLine,
  label: 'Mark up',
  description: 'Arrows, circles, boxes and labels',
};
const REMOVE_CHOICE: Choice<PhotoAction> = {
  value: 'remove',
  icon: Trash2,
  label: 'Remove photo',
  isDestructive: true,
};

export interface PhotoTarget {
  /** Text such as "Photo of step 2". */
  title: string;
  photo: Photo | null;
  createUpdate(photo: Photo | null): ContentUpdate;
}

interface PhotoMenu {
  /** Offers to add, mark up, replace or remove the target's photo. */
  openPhotoMenu(target: PhotoTarget): void;
  openMarkup(target: PhotoTarget): void;
  isStoringPhoto: boolean;
}

export function usePhotoMenu(): PhotoMenu {
  const { editor, runAction } = useDraftSession();
  const { gallery } = useServices();
  const dialogs = useDialogs();
  const showDialog = useShowDialog();
  const storePhotoFromUri = useStorePhoto(editor.sopId);
  const [isStoringPhoto, setIsStoringPhoto] = useState(false);

  async function pickPhoto(): Promise<Photo | undefined> {
    const [uri] = await gallery.pickImages(1);
    if (!uri) return undefined;
    setIsStoringPhoto(true);
    return storePhotoFromUri(uri).finally(() => setIsStoringPhoto(false));
  }

  function takePhoto(title: string): Promise<Photo | undefined> {
    return showDialog<Photo>((controls) => (
      <CameraDialog title={title} sopId={editor.sopId} controls={controls} />
    ));
  }

  async function editMarkup({ title, photo, createUpdate }: PhotoTarget): Promise<void> {
    if (!photo) return;
    await showDialog<void>((controls) => (
      <MarkupDialog
        title={title}
        photo={photo}
        editor={editor}
        createUpdate={createUpdate}
        controls={controls}
      />
    ));
  }

  async function showMenu(target: PhotoTarget): Promise<void> {
    const { title, photo, createUpdate } = target;
    const choices = photo ? [MARKUP_CHOICE, ...SOURCE_CHOICES, REMOVE_CHOICE] : SOURCE_CHOICES;
    const action = await dialogs.choose({ title, choices });
    if (!action) return;
    if (action === 'markup') return editMarkup(target);
    if (action === 'remove') return editWithUndoToast(editor, 'Photo removed', createUpdate(null));
    const newPhoto = await (action === 'camera' ? takePhoto(title) : pickPhoto());
    if (!newPhoto) return;
    if (photo) editWithUndoToast(editor, formatPhotoChange(photo), createUpdate(newPhoto));
    else editor.edit(createUpdate(newPhoto));
  }

  return {
    openPhotoMenu: (target) => runAction(() => showMenu(target)),
    openMarkup: (target) => runAction(() => editMarkup(target)),
    isStoringPhoto,
  };
}
