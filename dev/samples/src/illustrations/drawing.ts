export interface Drawing {
  width: number;
  height: number;
  /** SVG elements in a view box of `width` by `height`. */
  markup: string;
}

export function createLandscape(backgroundColor: string, markup: string): Drawing {
  return {
    width: 360,
    height: 240,
    markup: `<rect width="360" height="240" fill="${backgroundColor}"/>${markup}`,
  };
}

export function drawNameplate(text: string, centerX: number, top: number): string {
  return `
    <rect x="${centerX - 36}" y="${top}" width="72" height="22" rx="2" fill="#1B2326"/>
    <text x="${centerX}" y="${top + 16}" font-family="monospace" font-size="14" fill="#fff" text-anchor="middle">${text}</text>`;
}

/** `top` is the top of the shackle. */
export function drawPadlock(centerX: number, top: number): string {
  return `
    <path d="M${centerX - 10} ${top + 34}v-24a10 10 0 0 1 20 0v24" fill="none" stroke="#EEF1F2" stroke-width="5"/>
    <rect x="${centerX - 17}" y="${top + 30}" width="34" height="38" rx="5" fill="#B3202C"/>`;
}
