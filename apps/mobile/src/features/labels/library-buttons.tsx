import { parseSopLink } from '@sop/domain';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';

import { useAction } from '../../data/use-action';
import { IconButton } from '../../ui/button';
import { routes } from '../navigation/routes';
import { parseInviteLink } from '../teams/join/invite-link';
import { useQrScanner } from './qr-scanner-dialog';

export function ScanButton(): ReactNode {
  const { runAction } = useAction();
  const scanSopLink = useQrScanner({
    title: 'Scan a QR code',
    hint: 'Point the camera at the code on a label, a placard or a printed page.',
    deniedMessage:
      'Allow the camera in Settings to scan a label or a page, or go back and search for the code printed on it.',
    parse: parseSopLink,
    describeMismatch: (text) =>
      parseInviteLink(text)
        ? 'That is an invite. To use it, go to Settings and join a team.'
        : 'That QR code is not from a SOP Builder label or page.',
  });

  async function openScannedLink(): Promise<void> {
    const link = await scanSopLink();
    if (link) router.push(routes.scan(link));
  }

  return (
    <IconButton
      variant="filled"
      icon={ScanQrCode}
      label="Scan a QR code"
      onPress={() => runAction(openScannedLink)}
    />
  );
}

export function PrintLabelsButton(): ReactNode {
  return (
    <IconButton
      variant="filled"
      icon={Printer}
      label="Print QR labels"
      onPress={() => router.navigate(routes.labels())}
    />
  );
}
