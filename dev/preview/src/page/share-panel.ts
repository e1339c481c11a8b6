import { readSettings, subscribeToSetting, updateSettings } from '../device/device-settings';
import { createLink, getElement } from './elements';

/** The capture group makes `split` return the links too, at the odd indexes. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;)])/;

function renderSharedText(): void {
  const { sharedText } = readSettings();
  const parts = sharedText.split(LINK_PATTERN);
  getElement('#share-sheet', HTMLElement).hidden = sharedText === '';
  getElement('#copy-text', HTMLElement).textContent = 'Copy';
  getElement('#shared-text', HTMLElement).replaceChildren(
    ...parts.map((part, index) => (index % 2 === 1 ? createLink(part, part) : part)),
  );
}

/** Shows the text that the app passed to the share sheet. */
export function setUpSharePanel(): void {
  const copyButton = getElement('#copy-text', HTMLElement);
  copyButton.addEventListener('click', () => {
    navigator.clipboard.writeText(readSettings().sharedText).then(
      () => (copyButton.textContent = 'Copied'),
      () => (copyButton.textContent = 'Copy failed'),
    );
  });
  getElement('#dismiss-text', HTMLElement).addEventListener('click', () =>
    updateSettings({ sharedText: '' }),
  );
  subscribeToSetting('sharedText', renderSharedText);
  renderSharedText();
}
