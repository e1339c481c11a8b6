import { addDays, addMonths, formatCalendarDate, type CalendarDate } from '@sop/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Every month gets six rows, so that the sheet's height, and with it the arrows' position, is constant. */
const CELL_COUNT = 6 * WEEKDAY_LABELS.length;
/** Seven columns leave no room for larger text. */
const MAX_CELL_FONT_SCALE = 1.3;

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns text such as "Jan 2027". */
function formatMonth(monthStart: CalendarDate): string {
  return formatCalendarDate(monthStart).replace(' 1,', '');
}

/** Returns the grid's dates row by row, with null for a cell outside the month. */
function listCellDates(monthStart: CalendarDate): (CalendarDate | null)[] {
  const weekdayIndex = new Date(monthStart).getUTCDay();
  return Array.from({ length: CELL_COUNT }, (_, cellIndex) => {
    const date = addDays(monthStart, cellIndex - weekdayIndex);
    return getMonthStart(date) === monthStart ? date : null;
  });
}

interface MonthCalendarProps {
  selectedDate: CalendarDate;
  /** Later dates are disabled. */
  maxDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

function DayCell({
  date,
  selectedDate,
  maxDate,
  onSelect,
}: MonthCalendarProps & { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  const isSelected = date === selectedDate;
  const isDisabled = date > maxDate;
  const unselectedColor = isDisabled ? 'textMuted' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={formatCalendarDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.day, !isDisabled && styles.enabledDay, isSelected && styles.selectedDay]}
    >
      <Text color={isSelected ? 'onPrimary' : unselectedColor} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {new Date(date).getUTCDate()}
      </Text>
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(props.selectedDate));
  const nextMonthStart = addMonths(monthStart, 1);
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text variant="heading" aria-live="polite">
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={nextMonthStart > props.maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            aria-hidden
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.weekday}
          >
            {label}
          </Text>
        ))}
        {listCellDates(monthStart).map((date, cellIndex) => (
          <View key={cellIndex} style={styles.cell}>
            {date !== null && <DayCell {...props} date={date} />}
          </View>
        ))}
      </View>
    </View>
  );
}

// Just under a seventh, so that rounding never wraps the last column.
const COLUMN_WIDTH = '14.28%';

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH, paddingVertical: 4, textAlign: 'center' },
  cell: { width: COLUMN_WIDTH, height: MIN_TOUCH_SIZE },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    // The gap between two days is part of their touch targets.
    borderWidth: 2,
    borderColor: colors.background,
  },
  enabledDay: { backgroundColor: colors.surface },
  selectedDay: { backgroundColor: colors.primary },
}));
