import type { EnergySource, EnergyType } from './schema';

export const ENERGY_TYPE_LABELS: Record<EnergyType, string> = {
  electrical: 'Electrical',
  pneumatic: 'Pneumatic',
  hydraulic: 'Hydraulic',
  water: 'Water',
  steam: 'Steam',
  gas: 'Gas',
  chemical: 'Chemical',
  thermal: 'Thermal',
  mechanical: 'Mechanical',
  gravity: 'Gravity',
  other: 'Other',
};

const LABEL_PREFIXES: Record<EnergyType, string> = {
  electrical: 'E',
  pneumatic: 'P',
  hydraulic: 'H',
  water: 'W',
  steam: 'S',
  gas: 'G',
  chemical: 'C',
  thermal: 'T',
  mechanical: 'M',
  gravity: 'GR',
  other: 'O',
};

/** Returns a label such as "E-1". */
export function formatEnergySourceLabel(source: EnergySource): string {
  return `${LABEL_PREFIXES[source.type]}-${source.labelNumber}`;
}

/** Returns text such as "Electrical, 480 V". */
export function formatEnergyTypeAndMagnitude(source: EnergySource): string {
  return [ENERGY_TYPE_LABELS[source.type], source.magnitude.trim()].filter(Boolean).join(', ');
}

export function computeNextLabelNumber(sources: EnergySource[], type: EnergyType): number {
  const labelNumbers = sources.filter((source) => source.type === type).map((source) => source.labelNumber);
  return Math.max(0, ...labelNumbers) + 1;
}
