import { readSettings, updateSettings, type InitialWorkspace } from '../device/device-settings';
import { OPEN_SETTINGS_MESSAGE } from '../device/page-messages';
import { SCREEN_SIZES } from '../device/screen-sizes';
import { createLink, getElement } from './elements';
import { setUpQrPanel } from './qr-panel';
import { setUpServerPanel } from './server-panel';
import { setUpSharePanel } from './share-panel';

/** The bezel and the margin around it, above and below the screen together. */
const FRAME_HEIGHT_PX = 72;
const DEVICE_NUMBERS = [1, 2, 3];

const phone = getElement('#phone', HTMLElement);
const appFrame = getElement('#phone iframe', HTMLIFrameElement);
const settingsHint = getElement('#settings-hint', HTMLElement);
const settingInputs = document.querySelectorAll<HTMLInputElement>('input[name]');

function renderSettings(): void {
  const settings = readSettings();
  const valuesByName: Record<string, unknown> = settings;
  for (const input of settingInputs) {
    input.checked = valuesByName[input.name] === (input.type === 'radio' ? input.value : true);
  }

  const { width, height } = SCREEN_SIZES[settings.screenSize];
  appFrame.width = String(width);
  appFrame.height = String(height);
  phone.dataset.size = settings.screenSize;
  phone.style.scale = String(Math.min(1, window.innerHeight / (height + FRAME_HEIGHT_PX)));
}

/** Device 1 is served from `localhost` and device n from `device-n.localhost`, so each has separate storage. */
function renderDeviceLinks(): void {
  const currentNumber = Number(/^device-(\d+)\./.exec(location.hostname)?.[1] ?? 1);
  const links = DEVICE_NUMBERS.filter((number) => number !== currentNumber).map((number) => {
    const hostname = number === 1 ? 'localhost' : `device-${number}.localhost`;
    return createLink(`http://${hostname}:${location.port}/preview/`, `Open device ${number}`);
  });
  getElement('#device-links', HTMLElement).append(...links);
  getElement('#device-name', HTMLElement).textContent = `Device ${currentNumber}`;
  document.title = `Device ${currentNumber} · SOP Builder preview`;
}

function resetDevice(workspace: InitialWorkspace, question: string): void {
  if (!window.confirm(question)) return;
  // Removing the frame ends the app at once. A navigation could be cancelled by the app's router.
  appFrame.remove();
  updateSettings({ pendingReset: workspace, isDiskFull: false });
  phone.append(appFrame);
}

getElement('#load-samples', HTMLElement).addEventListener('click', () =>
  resetDevice('samples', 'Replace everything on this device with the sample workspace?'),
);
getElement('#reset-device', HTMLElement).addEventListener('click', () =>
  resetDevice('none', 'Erase everything on this device?'),
);

for (const input of settingInputs) {
  input.addEventListener('change', () => {
    settingsHint.hidden = true;
    updateSettings({ [input.name]: input.type === 'radio' ? input.value : input.checked });
  });
}

window.addEventListener('message', (event) => {
  if (event.source !== appFrame.contentWindow || event.data !== OPEN_SETTINGS_MESSAGE) return;
  settingsHint.hidden = false;
  getElement('#camera-permission input', HTMLElement).focus();
});
window.addEventListener('storage', renderSettings);
window.addEventListener('resize', renderSettings);

renderDeviceLinks();
renderSettings();
setUpQrPanel();
setUpSharePanel();
await setUpServerPanel();
