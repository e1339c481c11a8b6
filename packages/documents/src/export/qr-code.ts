import { create as createQrCode } from 'qrcode';

/** Rows of modules, without the quiet zone. True is dark. */
export function createQrModules(text: string): boolean[][] {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'M' });
  const indexes = Array.from({ length: modules.size }, (_, index) => index);
  return indexes.map((row) => indexes.map((column) => Boolean(modules.get(row, column))));
}

/** Returns one SVG path of all dark modules, and the length of the code's side in modules. */
export function traceQrCode(text: string): { path: string; size: number } {
  const rows = createQrModules(text);
  let path = '';
  rows.forEach((row, y) => {
    row.forEach((isDark, x) => {
      if (!isDark || row[x - 1]) return;
      const lightIndex = row.indexOf(false, x);
      const runLength = (lightIndex === -1 ? row.length : lightIndex) - x;
      path += `M${x} ${y}h${runLength}v1h-${runLength}z`;
    });
  });
  return { path, size: rows.length };
}

/** The page around the element must leave a white margin of four modules. */
export function renderQrCode(text: string): string {
  const { path, size } = traceQrCode(text);
  return `<svg class="qr-code" viewBox="0 0 ${size} ${size}" role="img" aria-label="QR code"><path d="${path}"/></svg>`;
}
