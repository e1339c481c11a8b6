import { useQrScanner } from '../../labels/qr-scanner-dialog';
import { parseInviteLink, type InviteLink } from './invite-link';

export function useInviteScanner(): () => Promise<InviteLink | undefined> {
  return useQrScanner({
    title: 'Scan an invite',
    hint: 'Point the camera at the invite’s QR code.',
    deniedMessage: 'Allow the camera in Settings to scan an invite, or go back and type its details.',
    parse: parseInviteLink,
    describeMismatch: () => 'That QR code is not a SOP Builder invite.',
  });
}
