import type { EnergyType } from '@sop/domain';

import { startsAction } from '../steps/verbs';
import { createWordSet, getKey } from '../text/phrases';
import type { Token } from '../text/tokens';
import { DETERMINERS } from '../text/vocabulary';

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
const SUPPORTING_VERBS = createWordSet('block pin lower');
const RAISED_PARTS = createWordSet('ram platen die');
export const DEVICE_NOUNS = createWordSet(
  'valve valves disconnect breaker switch panel isolator plug cord mcc cock shutoff bucket fuse fuses',
);

export function getEnergyType(token: Token | undefined): EnergyType | undefined {
  return token?.quantity?.unit?.dimension === 'voltage' ? 'electrical' : TYPES_BY_WORD.get(token?.key ?? '');
}

/** False for "pull" in "the pull out disconnect". */
export function startsMethod(tokens: Token[], index: number): boolean {
  return startsAction(tokens, index) && !DETERMINERS.has(getKey(tokens, index - 1));
}

/** Returns the energy that the word at `index` names, or implies as "breaker" and "unplug" do. */
export function findImpliedType(tokens: Token[], index: number): EnergyType | undefined {
  const key = getKey(tokens, index);
  if (SUPPORTING_VERBS.has(getKey(tokens, index - 2)) && RAISED_PARTS.has(key)) return 'gravity';
  const isElectricalDevice =
    ELECTRICAL_DEVICES.has(key) && !startsMethod(tokens, index) && getKey(tokens, index - 1) !== 'quick';
  return isElectricalDevice || key === 'unplug' ? 'electrical' : getEnergyType(tokens[index]);
}

export function isMagnitude(token: Token | undefined): boolean {
  return MAGNITUDE_DIMENSIONS.has(token?.quantity?.unit?.dimension ?? '');
}

export function isDevice(token: Token): boolean {
  return token.kind === 'tag' || DEVICE_NOUNS.has(token.key);
}
