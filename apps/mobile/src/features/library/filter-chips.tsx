import { listTags, type StatusFilter } from '@sop/client';
import { STATUS_LABELS } from '@sop/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useClientQuery, useWorkspace } from '../../data/use-client-query';
import { Chip, ChipScroller } from '../../ui/chip';
import type { Choice } from '../../ui/dialogs/choice-list';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { STATUS_APPEARANCES } from '../../ui/sop/badges';

export interface LibraryFilters {
  status: StatusFilter | null;
  categoryId: string | null;
  tag: string | null;
  isFavouriteOnly: boolean;
}

export const NO_FILTERS: LibraryFilters = {
  status: null,
  categoryId: null,
  tag: null,
  isFavouriteOnly: false,
};

const STATUS_FILTERS: StatusFilter[] = [
  'draft',
  'in_review',
  'returned',
  'approved',
  'suspended',
  'archived',
];

interface FilterChipProps<Value> {
  name: string;
  choices: Choice<Value>[];
  emptyMessage?: string;
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({
  name,
  choices,
  emptyMessage,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const dialogs = useDialogs();
  // A category or tag can be removed while it is selected.
  const selectedLabel =
    value === null ? null : (choices.find((choice) => choice.value === value)?.label ?? 'Removed');

  async function chooseValue(): Promise<void> {
    const allChoices: Choice<Value | null>[] = [
      { value: null, label: `Any ${name.toLowerCase()}` },
      ...choices,
    ];
    const chosenValue = await dialogs.choose({
      title: name,
      message: choices.length === 0 ? emptyMessage : undefined,
      choices: allChoices.map((choice) => ({ ...choice, isSelected: choice.value === value })),
    });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <Chip
      label={selectedLabel ?? name}
      accessibilityLabel={selectedLabel ? `${name}: ${selectedLabel}` : name}
      trailingIcon={ChevronDown}
      isSelected={value !== null}
      onPress={() => void chooseValue()}
    />
  );
}

interface FilterChipsProps {
  sopCount: number;
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
}

export function FilterChips({ sopCount, filters, onChange }: FilterChipsProps): ReactNode {
  const { categories } = useWorkspace();
  const { data: tags = [] } = useClientQuery(['tags'], listTags);
  return (
    <ChipScroller>
      <Chip
        label={`All ${sopCount}`}
        isSelected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <FilterChip
        name="Status"
        choices={STATUS_FILTERS.map((status) => ({
          value: status,
          label: STATUS_LABELS[status],
          icon: STATUS_APPEARANCES[status].icon,
        }))}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        name="Category"
        choices={categories.map(({ id, name }) => ({ value: id, label: name }))}
        emptyMessage="There are no categories yet. Add them in Settings."
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ ...filters, categoryId })}
      />
      <FilterChip
        name="Tag"
        choices={tags.map((tag) => ({ value: tag, label: tag }))}
        emptyMessage="There are no tags yet. Add them under Details when you edit a procedure."
        value={filters.tag}
        onChange={(tag) => onChange({ ...filters, tag })}
      />
      <Chip
        role="checkbox"
        label="Favourites"
        icon={Star}
        isSelected={filters.isFavouriteOnly}
        onPress={() => onChange({ ...filters, isFavouriteOnly: !filters.isFavouriteOnly })}
      />
    </ChipScroller>
  );
}
