import type { Photo } from '@sop/domain';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';

import type { DialogControls } from '../../ui/dialogs/dialog-provider';
import { Screen, ScreenHeader } from '../../ui/screen';
import { ForcedDarkTheme } from '../../ui/theme';
import { useFullScreenDialog } from '../../ui/use-full-screen-dialog';
import { CameraPanel } from './camera-panel';
import { useStorePhoto } from './use-store-photo';

interface ImageDialogProps<Result> {
  title: string;
  controls: DialogControls<Result>;
  /** Receives the image's temporary URI. The dialog stays open when it fails. */
  createResult(uri: string): Promise<Result>;
}

/** A full-screen camera, with the gallery, that closes after one image. */
export function ImageDialog<Result>({ title, controls, createResult }: ImageDialogProps<Result>): ReactNode {
  const { close } = controls;
  const [isTorchOn, setIsTorchOn] = useState(false);
  useFullScreenDialog(controls);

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
            if (uri) close(await createResult(uri));
          }}
        />
      </Screen>
    </ForcedDarkTheme>
  );
}

interface CameraDialogProps {
  title: string;
  sopId: string;
  controls: DialogControls<Photo>;
}

/** Closes with one photo, stored for `sopId`. */
export function CameraDialog({ title, sopId, controls }: CameraDialogProps): ReactNode {
  return <ImageDialog title={title} controls={controls} createResult={useStorePhoto(sopId)} />;
}
