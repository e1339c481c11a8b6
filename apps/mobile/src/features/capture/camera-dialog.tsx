import type { Photo } from '@sop/domain';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';

import type { DialogControls } from '../../ui/dialogs/dialog-provider';
import { Screen, ScreenHeader } from '../../ui/screen';
import { ForcedDarkTheme } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import { CameraPanel } from './camera-panel';
import { useStorePhoto } from './use-store-photo';

interface CameraDialogProps {
  title: string;
  sopId: string;
  controls: DialogControls<Photo>;
}

/** A full-screen camera that closes with one stored photo. It stays open when storing fails. */
export function CameraDialog({ title, sopId, controls }: CameraDialogProps): ReactNode {
  const { isOpen, close, remove } = controls;
  const storePhotoFromUri = useStorePhoto(sopId);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAndroidBack(isOpen, () => close());
  useEffect(() => {
    if (!isOpen) remove();
  }, [isOpen, remove]);

  return (
    <ForcedDarkTheme>
      <Screen>
        <StatusBar style="light" />
        <ScreenHeader backKind="close" title={title} onBack={() => close()} />
        <CameraPanel
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          getMaxImageCount={() => 1}
          onImages={async ([uri]) => {
            if (uri) close(await storePhotoFromUri(uri));
          }}
        />
      </Screen>
    </ForcedDarkTheme>
  );
}
