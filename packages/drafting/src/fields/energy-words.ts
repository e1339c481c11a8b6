import type { EnergyType } from '@sop/domain';

import { createWordSet } from '../text/phrases';
import type { Token } from '../text/tokens';

const TYPE_WORDS: [EnergyType, string][] = [
  ['electrical', 'electrical electric electricity power voltage battery batteries capacitor capacitors'],
  ['pneumatic', 'pneumatic pneumatics air'],
  ['hydraulic', 'hydraulic hydraulics accumulator'],
  ['steam', 'steam condensate'],
  ['water', 'water'],
  ['gas', 'gas propane nitrogen hydrogen oxygen argon co2'],
  ['chemical', 'chemical chemicals caustic acid ammonia chlorine solvent refrigerant bleach'],
  ['thermal', 'thermal heat'],
  ['gravity', 'gravity raised suspended counterweight'],
  ['mechanical', 'mechanical spring springs flywheel tension kinetic'],
];
const TYPES_BY_WORD = new Map(
  TYPE_WORDS.flatMap(([type, words]) => words.split(' ').map((word) => [word, type] as const)),
);
const MAGNITUDE_DIMENSIONS = createWordSet('voltage current pressure temperature mass');
export const ELECTRICAL_DEVICES = createWordSet('disconnect breaker mcc fuse fuses cord');
export const DEVICE_NOUNS = createWordSet(
  'valve valves disconnect breaker switch panel isolator plug cord mcc cock shutoff bucket fuse fuses',
);

export function getEnergyType(token: Token | undefined): EnergyType | undefined {
  return token?.quantity?.unit?.dimension === 'voltage' ? 'electrical' : TYPES_BY_WORD.get(token?.key ?? '');
}

export function isMagnitude(token: Token | undefined): boolean {
  return MAGNITUDE_DIMENSIONS.has(token?.quantity?.unit?.dimension ?? '');
}

export function isDevice(token: Token): boolean {
  return token.kind === 'tag' || DEVICE_NOUNS.has(token.key);
}
