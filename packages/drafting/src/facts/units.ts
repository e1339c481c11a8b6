import { createPhraseSet, hasPhraseAt, joinKeys, matchPhrase, splitPhraseList } from '../text/phrases';
import type { Token } from '../text/tokens';

export interface Unit {
  symbol: string;
  dimension: string;
  /** True when the draft keeps the speaker's word instead of `symbol`. */
  isSpelledOut: boolean;
}

type UnitTable = Record<string, Record<string, string>>;

/** Names by symbol, by dimension. "(s)" marks an optional plural. */
const ABBREVIATED_UNITS: UnitTable = {
  voltage: {
    V: 'volt(s)',
    VAC: 'vac, v ac, volt(s) ac, volt(s) a c',
    VDC: 'vdc, v dc, volt(s) dc, volt(s) d c',
    kV: 'kv, k v, kilovolt(s)',
    mV: 'millivolt(s)',
  },
  current: { A: 'amp(s), ampere(s)', mA: 'milliamp(s), milliampere(s)' },
  power: { W: 'watt(s)', kW: 'kw, kilowatt(s)', kVA: 'kva, k v a', hp: 'hp, h p, horsepower' },
  frequency: { Hz: 'hz, hertz' },
  speed: { rpm: 'rpm(s), r p m, revolutions per minute' },
  pressure: {
    psi: 'psi, p s i, pound(s) per square inch',
    psig: 'psig, p s i g',
    psia: 'psia',
    kPa: 'kpa, k p a, kilopascal(s)',
    MPa: 'megapascal(s)',
    mbar: 'mbar, millibar(s)',
    inWC: 'inwc, in wc, inch(es) of water column, inch(es) water column',
    inHg: 'inhg, inch(es) of mercury',
  },
  temperature: {
    '°F': '°f, ° f, deg f, fahrenheit, degree(s) f, degree(s) fahrenheit',
    '°C': '°c, ° c, deg c, celsius, centigrade, degree(s) c, degree(s) celsius, degree(s) centigrade',
  },
  torque: {
    'ft-lb': 'ft lb(s), lb ft, foot pound(s), foot lb(s), pound feet',
    'in-lb': 'in-lb(s), lb-in, inch pound(s), inch lb(s)',
    Nm: 'n·m, n-m, newton meter(s), newton metre(s)',
  },
  length: {
    in: 'inch(es)',
    ft: 'ft, feet, foot',
    mm: 'mm, m m, millimeter(s), millimetre(s)',
    cm: 'cm, centimeter(s), centimetre(s)',
    m: 'meter(s), metre(s)',
  },
  mass: { lb: 'lb(s), pound(s)', oz: 'oz, ounce(s)', kg: 'kg, kilo(s), kilogram(s)', g: 'gram(s)' },
  volume: { gal: 'gal, gallon(s)', L: 'liter(s), litre(s)', mL: 'ml, milliliter(s), millilitre(s)' },
  flow: {
    gpm: 'gpm, g p m, gallon(s) per minute, gallon(s) a minute',
    cfm: 'cfm, c f m, cubic feet per minute',
    'L/min': 'l/min, lpm, liter(s) per minute, litre(s) per minute',
  },
  concentration: { '%': '%, percent, per cent', ppm: 'ppm, p p m, parts per million' },
  time: { min: 'min(s), minute(s)' },
  sound: { dB: 'db, d b, decibel(s)' },
};

const SPELLED_OUT_UNITS: UnitTable = {
  time: {
    s: 'sec(s), second(s)',
    ms: 'ms, millisecond(s)',
    h: 'hr(s), hour(s)',
    days: 'day(s)',
    weeks: 'week(s)',
    months: 'month(s)',
    years: 'year(s)',
  },
  resistance: {
    Ω: 'ω, ohm(s)',
    kΩ: 'kω, kilohm(s), k ohm(s)',
    MΩ: 'megohm(s), megaohm(s), meg ohm(s), mega ohm(s), meg(s)',
    mΩ: 'milliohm(s)',
  },
  capacitance: { µF: 'µf, uf, mfd, microfarad(s)' },
  pressure: { bar: 'bar(s)' },
  temperature: { '°': '°, deg, degree(s)' },
  length: { µm: 'µm, um, micron(s)', mil: 'mil(s)', thou: 'thou', yd: 'yard(s)' },
  mass: { tons: 'ton(s)', tonnes: 'tonne(s)' },
  volume: { qt: 'qt, quart(s)', pt: 'pint(s)', cups: 'cup(s)', cc: 'cc' },
  incidentEnergy: { cal: 'cal, cal/cm², cal/cm2, calorie(s)' },
  rotation: { turns: 'turn(s), full turn(s)' },
  repetition: { times: 'times' },
};

/** These symbols count only after digits, and their case matters: "mV" is not "MV". */
const CASE_SENSITIVE_SYMBOLS = new Map(
  Object.entries({
    ...Object.fromEntries('V A W L m g s h in mV mA MPa Nm MΩ mΩ'.split(' ').map((text) => [text, text])),
    v: 'V',
    F: '°F',
    C: '°C',
    '"': 'in',
    '”': 'in',
  }),
);

const UNITS_BY_SYMBOL = new Map<string, Unit>();
const UNITS_BY_NAME = new Map<string, Unit>();

function expandName(name: string): string[] {
  const forms = [name.replace(/\(e?s\)/, ''), name.replace(/[()]/g, '')];
  return forms.flatMap((form) => [form, form.replace(/ /g, '-')]);
}

for (const table of [ABBREVIATED_UNITS, SPELLED_OUT_UNITS]) {
  for (const [dimension, namesBySymbol] of Object.entries(table)) {
    for (const [symbol, names] of Object.entries(namesBySymbol)) {
      const unit = { symbol, dimension, isSpelledOut: table === SPELLED_OUT_UNITS };
      UNITS_BY_SYMBOL.set(symbol, unit);
      for (const name of splitPhraseList(names).flatMap(expandName)) UNITS_BY_NAME.set(name, unit);
    }
  }
}

const UNIT_NAMES = createPhraseSet([...UNITS_BY_NAME.keys()].join(','));

/** "Close V-1 turn off the pump" has no unit. */
const COMMANDS_LIKE_UNITS = createPhraseSet(
  'turn off, turn on the, turn the, turn it, turn them, inch the, inch it',
);

export interface UnitMatch {
  unit: Unit;
  length: number;
}

export function isUnitName(text: string): boolean {
  return CASE_SENSITIVE_SYMBOLS.has(text) || UNITS_BY_NAME.has(text.toLowerCase());
}

export function matchUnitName(tokens: Token[], index: number): UnitMatch | null {
  if (hasPhraseAt(tokens, index, COMMANDS_LIKE_UNITS)) return null;
  const length = matchPhrase(tokens, index, UNIT_NAMES);
  const unit = length > 0 ? UNITS_BY_NAME.get(joinKeys(tokens.slice(index, index + length))) : undefined;
  return unit ? { unit, length } : null;
}

export function findUnit(symbol: string): Unit | null {
  return UNITS_BY_SYMBOL.get(symbol) ?? null;
}

export function matchUnitSymbol(token: Token | undefined): UnitMatch | null {
  const unit = findUnit(CASE_SENSITIVE_SYMBOLS.get(token?.text ?? '') ?? '');
  return unit && { unit, length: 1 };
}
