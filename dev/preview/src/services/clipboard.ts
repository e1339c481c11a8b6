import type { Clipboard } from '@sop/mobile/services';

export const clipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => navigator.clipboard.writeText(text),
};
