import { createLandscape, drawNameplate, type Drawing } from './drawing';

export function drawPump(equipmentTag: string): Drawing {
  return createLandscape(
    '#C3C9C4',
    `<rect y="196" width="360" height="44" fill="#7D8785"/>
    <rect x="40" y="180" width="290" height="20" rx="2" fill="#39494F"/>
    <path d="M0 118h70v32H0zM84 0h32v100H84z" fill="#2E7355"/>
    <path d="M0 123h70v5H0zM89 0h5v100h-5z" fill="#58A080"/>
    <path d="M34 108h12v52H34zM74 62h52v12H74zM78 164h44v16H78z" fill="#245A43"/>
    <circle cx="100" cy="132" r="44" fill="#286549"/>
    <circle cx="100" cy="132" r="30" fill="none" stroke="#D9DEE0" stroke-width="5" stroke-linecap="round" stroke-dasharray="0 23.56"/>
    <path d="M140 180v-56a12 12 0 0 1 12-12h44v68z" fill="#F6C913"/>
    <path d="M206 166h96v14h-96zM228 78h46v20h-46z" fill="#245680"/>
    <rect x="192" y="94" width="130" height="76" rx="12" fill="#2F6C9E"/>
    <path d="M202 108h92M202 121h92M202 134h92M202 147h92M202 159h92" stroke="#5B97C6" stroke-width="4"/>
    ${drawNameplate(equipmentTag, 250, 34)}`,
  );
}

export const CONVEYOR = createLandscape(
  '#B7B1A3',
  `<rect y="206" width="360" height="34" fill="#7D8785"/>
  <path d="M60 150h14v62H60zM206 150h14v62h-14z" fill="#245680"/>
  <rect x="44" y="36" width="84" height="58" rx="2" fill="#B98A4E"/>
  <rect x="79" y="36" width="14" height="24" fill="#E0C08C"/>
  <rect x="-50" y="98" width="350" height="72" rx="36" fill="#8C979B" stroke="#1B2326" stroke-width="8"/>
  <circle cx="264" cy="134" r="32" fill="#D9DEE0"/>
  <rect y="118" width="232" height="32" fill="#2F6C9E"/>
  <path d="M164 134h92" stroke="#EEF1F2" stroke-width="8" stroke-dasharray="3 1"/>
  <path d="M184 122h10v24h-10zM204 122h10v24h-10z" fill="#C39B45"/>
  <rect x="246" y="116" width="36" height="36" rx="6" fill="#245680"/>
  <circle cx="264" cy="134" r="8" fill="#D9DEE0"/>
  <ellipse cx="200" cy="134" rx="46" ry="34" fill="none" stroke="#FF3B30" stroke-width="4"/>
  ${drawNameplate('C-2', 70, 123)}`,
);

export const HYDRAULIC_FILTER = createLandscape(
  '#4A5A60',
  `<rect y="204" width="360" height="36" fill="#2F6C9E"/>
  <g fill="none" stroke="#1B2326" stroke-width="18"><path d="M0 30q60 44 126 40M234 70h40q32 0 32 36v100"/></g>
  <path d="M108 56h26v28h-26zM226 56h26v28h-26z" fill="#C39B45"/>
  <rect x="170" y="22" width="20" height="28" rx="5" fill="#E4474E"/>
  <rect x="130" y="44" width="100" height="48" rx="8" fill="#B9C2C5"/>
  <path d="M138 92h84v86a16 16 0 0 1-16 16h-52a16 16 0 0 1-16-16z" fill="#FAFAF7"/>
  <path d="M208 92h14v86a16 16 0 0 1-14 16z" fill="#D9DEE0"/>
  <rect x="138" y="122" width="84" height="32" fill="#E8791B"/>
  <text x="180" y="143" font-family="monospace" font-size="14" text-anchor="middle">10 µm</text>
  <path d="M160 68h40m-10-8l10 8l-10 8" fill="none" stroke="#39494F" stroke-width="3"/>`,
);

export const EXTINGUISHER: Drawing = {
  width: 240,
  height: 320,
  markup: `
    <rect width="240" height="320" fill="#D8D3C6"/>
    <path d="M0 80h240M0 160h240M0 240h240M50 0v80M190 0v80M120 80v80M50 160v80M190 160v80M120 240v80" stroke="#C6C0B1" stroke-width="3"/>
    <rect x="84" y="104" width="88" height="196" rx="30" fill="#B7B1A3"/>
    <rect x="76" y="96" width="88" height="198" rx="30" fill="#C4262E"/>
    <rect x="86" y="118" width="8" height="152" rx="4" fill="#E4474E"/>
    <path d="M110 78q-54 0-54 64v84" fill="none" stroke="#1B2326" stroke-width="9"/>
    <path d="M50 222h12l5 32H45z" fill="#1B2326"/>
    <rect x="107" y="60" width="26" height="40" rx="3" fill="#B9C2C5"/>
    <path d="M112 56l62-18M126 66l48 4" stroke="#39494F" stroke-width="8" stroke-linecap="round"/>
    <circle cx="100" cy="54" r="9" fill="none" stroke="#F6C913" stroke-width="4"/>
    <circle cx="120" cy="82" r="12" fill="#FAFAF7" stroke="#8C979B" stroke-width="2"/>
    <path d="M120 82l-5-9h10z" fill="#2E8B4F"/>
    <rect x="100" y="160" width="56" height="78" rx="3" fill="#FAFAF7"/>
    <text x="128" y="184" font-family="monospace" font-size="17" text-anchor="middle">ABC</text>
    <path d="M108 200h40M108 211h40M108 222h26" stroke="#8C979B" stroke-width="4"/>`,
};
