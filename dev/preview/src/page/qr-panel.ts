import { readSettings, subscribeToSetting, updateSettings } from '../device/device-settings';
import { getElement } from './elements';

/** While the app's scanner is open, shows a field for the text of the QR code that it sees. */
export function setUpQrPanel(): void {
  const panel = getElement('#qr-scanner', HTMLElement);
  const textInput = getElement('#qr-scanner input', HTMLInputElement);

  subscribeToSetting('isQrScannerOpen', () => {
    panel.hidden = !readSettings().isQrScannerOpen;
    textInput.value = '';
  });
  panel.addEventListener('submit', (event) => {
    event.preventDefault();
    updateSettings({ qrCodeText: textInput.value.trim() });
  });
}
