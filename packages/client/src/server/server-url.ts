const SERVER_URL_PATTERN = /^(https?:\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w\-./~]*)?$/i;

/** Returns the address in the form that identifies a server, with "https://" if it has no scheme, or null if it is none. */
export function parseServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, scheme = 'https://', host = '', port = '', path = ''] = match;
  return `${scheme}${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}
