import { getStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services';

export const clipboard: Clipboard = { readText: () => getStringAsync() };
