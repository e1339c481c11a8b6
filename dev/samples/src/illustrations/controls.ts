import { createLandscape, drawNameplate, drawPadlock, type Drawing } from './drawing';

export function drawDisconnect(equipmentTag: string): Drawing {
  return createLandscape(
    '#8C979B',
    `<path d="M150 0h14v40h-14zM186 0h14v40h-14z" fill="#616C70"/>
    <rect x="104" y="26" width="150" height="230" rx="8" fill="#6C777B"/>
    <rect x="98" y="22" width="150" height="230" rx="8" fill="#C9D0D2"/>
    ${drawNameplate(equipmentTag, 173, 42)}
    <rect x="128" y="84" width="90" height="90" rx="10" fill="#F6C913"/>
    <circle cx="173" cy="129" r="33" fill="#C4262E"/>
    <rect x="134" y="120" width="78" height="18" rx="8" fill="#E4474E"/>
    ${drawPadlock(200, 136)}`,
  );
}

/** `scaleFraction` is the needle's position, from 0 to 1 of the full scale. */
export function drawGauge(scaleFraction: number): Drawing {
  return createLandscape(
    '#39494F',
    `<rect y="196" width="360" height="44" fill="#2F6C9E"/>
    <rect y="202" width="360" height="7" fill="#5B97C6"/>
    <rect x="168" y="160" width="24" height="40" fill="#C39B45"/>
    <circle cx="180" cy="102" r="76" fill="#B9C2C5"/>
    <circle cx="180" cy="102" r="66" fill="#FAFAF7"/>
    <path d="M141 141a55 55 0 1 1 78 0" fill="none" stroke="#1B2326" stroke-width="8" stroke-dasharray="2 10.8"/>
    <path d="M180 102l-34 34" transform="rotate(${270 * scaleFraction} 180 102)" stroke="#C4262E" stroke-width="4" stroke-linecap="round"/>
    <circle cx="180" cy="102" r="7" fill="#1B2326"/>
    <text x="180" y="148" font-family="monospace" font-size="12" text-anchor="middle">psi</text>`,
  );
}

const HANDWHEEL_VALVE = `
  <rect y="150" width="360" height="52" fill="#2E7355"/>
  <rect y="158" width="360" height="8" fill="#58A080"/>
  <rect x="104" y="136" width="16" height="80" rx="3" fill="#245A43"/>
  <rect x="240" y="136" width="16" height="80" rx="3" fill="#245A43"/>
  <circle cx="180" cy="176" r="46" fill="#286549"/>
  <g fill="none" stroke="#C4262E" stroke-width="12">
    <circle cx="180" cy="108" r="62"/>
    <path d="M180 46v124M126 77l108 62M234 77l-108 62" stroke-width="8"/>
  </g>
  <circle cx="180" cy="108" r="13" fill="#D9DEE0"/>`;

export const VALVE = createLandscape('#B7B1A3', HANDWHEEL_VALVE);

export const CHAINED_VALVE = createLandscape(
  '#B7B1A3',
  `${HANDWHEEL_VALVE}
  <g fill="none" stroke-linecap="round">
    <path d="M204 92q34 10 52 52q8 26-4 58M196 126q22 30 58 24" stroke="#56626A" stroke-width="3"/>
    <path d="M204 92q34 10 52 52q8 26-4 58M196 126q22 30 58 24" stroke="#DDE3E5" stroke-width="7" stroke-dasharray="4 10"/>
  </g>
  ${drawPadlock(262, 146)}
  <g transform="rotate(-18 276 154)">
    <rect x="278" y="158" width="36" height="58" rx="4" fill="#FAFAF7"/>
    <rect x="282" y="168" width="28" height="12" rx="6" fill="#C4262E"/>
    <path d="M283 190h26M283 198h26M283 206h16" stroke="#1B2326" stroke-width="3"/>
  </g>`,
);

export const AIR_VALVE = createLandscape(
  '#A9B8BC',
  `<rect y="128" width="360" height="30" fill="#2F6C9E"/>
  <rect y="133" width="360" height="5" fill="#5B97C6"/>
  <path d="M40 143h40m-10-8l10 8l-10 8" fill="none" stroke="#FAFAF7" stroke-width="3"/>
  <rect x="118" y="120" width="124" height="46" rx="4" fill="#A9832F"/>
  <rect x="140" y="112" width="80" height="62" rx="18" fill="#C39B45"/>
  <rect x="168" y="22" width="24" height="132" rx="12" fill="#F6C913"/>
  <circle cx="180" cy="142" r="15" fill="#D9DEE0"/>
  <circle cx="180" cy="142" r="6" fill="#616C70"/>
  ${drawPadlock(206, 150)}
  ${drawNameplate('AV-1', 276, 78)}`,
);

export const CONTROL_STATION = createLandscape(
  '#55656B',
  `<rect x="172" y="190" width="16" height="50" fill="#39494F"/>
  <rect x="68" y="40" width="232" height="160" rx="10" fill="#39494F"/>
  <rect x="62" y="34" width="232" height="160" rx="10" fill="#D5DADB"/>
  ${drawNameplate('LOCAL', 178, 48)}
  <g stroke="#8C979B" stroke-width="6">
    <circle cx="108" cy="122" r="21" fill="#2E8B4F"/>
    <circle cx="174" cy="122" r="21" fill="#C4262E"/>
  </g>
  <circle cx="246" cy="122" r="32" fill="#F6C913"/>
  <circle cx="246" cy="122" r="22" fill="#C4262E"/>
  <path d="M233 118a14 14 0 0 1 11-10" fill="none" stroke="#E4474E" stroke-width="4" stroke-linecap="round"/>
  <g font-family="monospace" font-size="12" text-anchor="middle" fill="#1B2326">
    <text x="108" y="174">START</text><text x="174" y="174">STOP</text><text x="246" y="174">E-STOP</text>
  </g>`,
);
