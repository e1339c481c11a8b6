import { countLibraryTasks, listTags, type Client, type LibraryTask, type StatusFilter } from '@sop/client';
import { hasPermission, REVIEW_DUE_LABELS, REVIEW_NOTICE_DAYS, STATUS_LABELS } from '@sop/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useWorkspace } from '../../data/use-client-query';
import { Chip, ChipScroller } from '../../ui/chip';
import type { Choice } from '../../ui/dialogs/choice-list';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { STATUS_APPEARANCES } from '../../ui/sop/badges';
import { formatCount } from '../../ui/text';
import { REVIEW_DUE_APPEARANCES, UNSIGNED_APPEARANCE } from '../control/control-badges';

export interface LibraryFilters {
  status: StatusFilter | null;
  task: LibraryTask | null;
  categoryId: string | null;
  tag: string | null;
  isFavouriteOnly: boolean;
}

export const NO_FILTERS: LibraryFilters = {
  status: null,
  task: null,
  categoryId: null,
  tag: null,
  isFavouriteOnly: false,
};

const READER_STATUS_FILTERS: StatusFilter[] = ['approved', 'suspended', 'archived'];
const STATUS_FILTERS: StatusFilter[] = ['draft', 'in_review', 'returned', ...READER_STATUS_FILTERS];

const TASK_CHOICES: Choice<LibraryTask>[] = [
  { value: 'unsigned', icon: UNSIGNED_APPEARANCE.icon, label: UNSIGNED_APPEARANCE.label },
  { value: 'review_due', icon: REVIEW_DUE_APPEARANCES.due.icon, label: REVIEW_DUE_LABELS.due },
  { value: 'review_overdue', icon: REVIEW_DUE_APPEARANCES.overdue.icon, label: REVIEW_DUE_LABELS.overdue },
];

async function listTaskChoices(client: Client): Promise<Choice<LibraryTask>[]> {
  const counts = await countLibraryTasks(client);
  return TASK_CHOICES.map((choice) => ({
    ...choice,
    description:
      formatCount(counts[choice.value], 'procedure') +
      (choice.value === 'review_due' ? `, overdue or due within ${REVIEW_NOTICE_DAYS} days` : ''),
  }));
}

interface FilterChipProps<Value> {
  name: string;
  /** The label of the choice that removes the filter. */
  anyLabel?: string;
  value: Value | null;
  valueLabel: string | null;
  /** Called when the chip is pressed, so that the Library does not wait for it. */
  listChoices(): Choice<Value>[] | Promise<Choice<Value>[]>;
  emptyMessage?: string;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({
  name,
  anyLabel = `Any ${name.toLowerCase()}`,
  value,
  valueLabel,
  listChoices,
  emptyMessage,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const dialogs = useDialogs();
  const { runAction } = useAction();

  async function chooseValue(): Promise<void> {
    const choices = await listChoices();
    const anyIcon = choices.some(({ icon }) => icon) ? List : undefined;
    const allChoices: Choice<Value | null>[] = [{ value: null, label: anyLabel, icon: anyIcon }, ...choices];
    const chosenValue = await dialogs.choose({
      title: name,
      message: choices.length === 0 ? emptyMessage : undefined,
      choices: allChoices.map((choice) => ({ ...choice, isSelected: choice.value === value })),
    });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <Chip
      label={valueLabel ?? name}
      accessibilityLabel={valueLabel ? `${name}: ${valueLabel}` : name}
      trailingIcon={ChevronDown}
      isSelected={value !== null}
      onPress={() => runAction(chooseValue)}
    />
  );
}

interface FilterChipsProps {
  sopCount: number;
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
}

export function FilterChips({ sopCount, filters, onChange }: FilterChipsProps): ReactNode {
  const { categories, member } = useWorkspace();
  const statusFilters = hasPermission(member, 'readDrafts') ? STATUS_FILTERS : READER_STATUS_FILTERS;
  const client = useClient();
  const categoryName = categories.find(({ id }) => id === filters.categoryId)?.name ?? 'Removed category';
  return (
    <ChipScroller>
      <Chip
        label={`All ${sopCount}`}
        isSelected={!Object.values(filters).some(Boolean)}
        onPress={() => onChange(NO_FILTERS)}
      />
      <Chip
        role="checkbox"
        accessibilityLabel="Favourites"
        icon={Star}
        isSelected={filters.isFavouriteOnly}
        onPress={() => onChange({ ...filters, isFavouriteOnly: !filters.isFavouriteOnly })}
      />
      <FilterChip
        name="Status"
        valueLabel={filters.status && STATUS_LABELS[filters.status]}
        listChoices={() =>
          statusFilters.map((status) => ({
            value: status,
            label: STATUS_LABELS[status],
            icon: STATUS_APPEARANCES[status].icon,
          }))
        }
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        name="To do"
        anyLabel="All procedures"
        valueLabel={TASK_CHOICES.find(({ value }) => value === filters.task)?.label ?? null}
        listChoices={() => listTaskChoices(client)}
        value={filters.task}
        onChange={(task) => onChange({ ...filters, task })}
      />
      <FilterChip
        name="Category"
        valueLabel={filters.categoryId && categoryName}
        listChoices={() => categories.map(({ id, name }) => ({ value: id, label: name }))}
        emptyMessage={`There are no categories yet.${hasPermission(member, 'manageWorkspace') ? ' Add them in Settings.' : ''}`}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ ...filters, categoryId })}
      />
      <FilterChip
        name="Tag"
        valueLabel={filters.tag}
        listChoices={async () => (await listTags(client)).map((tag) => ({ value: tag, label: tag }))}
        emptyMessage={`There are no tags yet.${hasPermission(member, 'editDrafts') ? ' Add them under Details when you edit a procedure.' : ''}`}
        value={filters.tag}
        onChange={(tag) => onChange({ ...filters, tag })}
      />
    </ChipScroller>
  );
}
