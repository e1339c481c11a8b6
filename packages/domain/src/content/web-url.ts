/** Returns `text` if it is an http or https address, or null. A reference never opens any other scheme. */
export function parseWebUrl(text: string): string | null {
  const url = text.trim();
  return /^https?:\/\/[^\s/]\S*$/i.test(url) ? url : null;
}
