import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
