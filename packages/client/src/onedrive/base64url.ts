export function encodeHexAsBase64Url(hex: string): string {
  const binary = hex.replace(/../g, (byteHex) => String.fromCharCode(parseInt(byteHex, 16)));
  return btoa(binary).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export function decodeBase64Url(text: string): Uint8Array {
  const binary = atob(text.replace(/-/g, '+').replace(/_/g, '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}
