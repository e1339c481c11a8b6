import type { Photo } from '@sop/domain';

import { AIR_VALVE, CHAINED_VALVE, CONTROL_STATION, drawDisconnect, drawGauge, VALVE } from './controls';
import type { Drawing } from './drawing';
import { CONVEYOR, drawPump, EXTINGUISHER, HYDRAULIC_FILTER } from './equipment';

export const ILLUSTRATION_NAMES = [
  'valve',
  'pumpDisconnect',
  'gaugeAtZero',
  'extinguisher',
  'controlStation',
  'coolingPump',
  'chainedValve',
  'conveyor',
  'airValve',
  'hydraulicFilter',
  'gaugeAtPressure',
  'compressorDisconnect',
] as const;
export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

const DRAWINGS: Record<IllustrationName, Drawing> = {
  valve: VALVE,
  pumpDisconnect: drawDisconnect('DS-12'),
  gaugeAtZero: drawGauge(0),
  extinguisher: EXTINGUISHER,
  controlStation: CONTROL_STATION,
  coolingPump: drawPump('P-7'),
  chainedValve: CHAINED_VALVE,
  conveyor: CONVEYOR,
  airValve: AIR_VALVE,
  hydraulicFilter: HYDRAULIC_FILTER,
  gaugeAtPressure: drawGauge(0.55),
  compressorDisconnect: drawDisconnect('DS-4'),
};

const DISCONNECT_ANNOTATIONS: Photo['annotations'] = [
  { id: 'handle', shape: 'circle', start: { x: 0.32, y: 0.32 }, end: { x: 0.72, y: 0.9 } },
  { id: 'position', shape: 'label', start: { x: 0.82, y: 0.54 }, text: 'OFF' },
];

export const ANNOTATIONS: Partial<Record<IllustrationName, Photo['annotations']>> = {
  pumpDisconnect: DISCONNECT_ANNOTATIONS,
  compressorDisconnect: DISCONNECT_ANNOTATIONS,
};

/** Returns an SVG data URI whose long edge is `longEdgePx`. */
export function getIllustrationUri(name: IllustrationName, longEdgePx: number): string {
  const { width, height, markup } = DRAWINGS[name];
  const scale = longEdgePx / Math.max(width, height);
  const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${markup}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
