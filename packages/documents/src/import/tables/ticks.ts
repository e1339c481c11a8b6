const TICKED_PATTERN = /^(?:[☒☑✓✔✅√●x]|\[x\]|y|yes|[☒☑] ?yes\W*☐ ?no|yes ?[☒☑]\W*no ?☐)$/i;
const UNTICKED_PATTERN = /^(?:[☐□○✗✘❌–—-]|\[ ?\]|n|no|n\/a|☐ ?yes\W*[☐☒☑] ?no|yes ?☐\W*no ?[☐☒☑])$/i;

export function isTicked(cellText = ''): boolean {
  return TICKED_PATTERN.test(cellText);
}

/** Returns true for a cell that only says yes or no: a box, a tick or a word. */
export function isTickCell(cellText = ''): boolean {
  return isTicked(cellText) || UNTICKED_PATTERN.test(cellText);
}
