import { readSettings, subscribeToSetting, updateSettings } from '../device/device-settings';
import { getElement } from './elements';

const PHRASES = [
  'next question',
  'next',
  'skip',
  'repeat',
  'go back',
  'finish',
  'um this is for locking out pump p three before we change the seal',
  'the casing can hold hot water and the pump can start by itself',
  'safety glasses and uh insulated gloves and don’t forget your hard hat',
  'four hundred eighty volts at disconnect d s twelve and water at sixty p s i at valve v thirty one',
  'first tell the control room then open disconnect d s twelve and apply your lock',
  'wait two minutes no sorry five minutes then close valve v thirty one',
  'press the start button and make sure nothing moves',
];

/** Shows what the phone said, and takes the words that its microphone hears. */
export function setUpMicrophonePanel(): void {
  const panel = getElement('#microphone', HTMLElement);
  const textInput = getElement('#heard-text', HTMLInputElement);
  const phraseSelect = getElement('#heard-phrase', HTMLSelectElement);

  function renderPanel(): void {
    const { isListening, spokenText } = readSettings();
    panel.classList.toggle('prompt', isListening);
    getElement('#microphone fieldset', HTMLFieldSetElement).disabled = !isListening;
    getElement('#microphone-state', HTMLElement).textContent = isListening ? 'listening' : 'not recording';
    getElement('#spoken-text', HTMLElement).textContent = spokenText && `The phone said: “${spokenText}”`;
  }

  phraseSelect.append(...PHRASES.map((phrase) => new Option(phrase)));
  phraseSelect.addEventListener('change', () => {
    updateSettings({ heardText: phraseSelect.value });
    phraseSelect.selectedIndex = 0;
  });
  panel.addEventListener('submit', (event) => {
    event.preventDefault();
    updateSettings({ heardText: textInput.value.trim() });
    textInput.value = '';
  });
  subscribeToSetting('isListening', renderPanel);
  subscribeToSetting('spokenText', renderPanel);
  renderPanel();
}
