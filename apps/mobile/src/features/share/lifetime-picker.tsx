import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../../ui/chip';
import { formatCount } from '../../ui/text';

interface LifetimePickerProps {
  optionsDays: number[];
  lifetimeDays: number;
  onChange(lifetimeDays: number): void;
}

/** Chooses how long a share link or an invite works. */
export function LifetimePicker({ optionsDays, lifetimeDays, onChange }: LifetimePickerProps): ReactNode {
  return (
    <ChipGroup>
      {optionsDays.map((dayCount) => (
        <Chip
          key={dayCount}
          role="radio"
          label={formatCount(dayCount, 'day')}
          isSelected={dayCount === lifetimeDays}
          onPress={() => onChange(dayCount)}
        />
      ))}
    </ChipGroup>
  );
}
