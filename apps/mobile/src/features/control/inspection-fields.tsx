import { formatCalendarDate, type CalendarDate } from '@sop/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../data/use-action';
import { Section } from '../../ui/card';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { PickerField } from '../builder/details/picker-field';
import { VERBATIM_INPUT_PROPS, WRAPPING_INPUT_PROPS } from '../builder/draft/draft-field';
import { MonthCalendar } from './month-calendar';
import type { PeriodicReviewErrors, PeriodicReviewValues } from './periodic-review-values';

interface InspectionFieldsProps {
  values: PeriodicReviewValues;
  errors: PeriodicReviewErrors;
  currentDate: CalendarDate;
  onChange(values: Partial<PeriodicReviewValues>): void;
}

/** The facts that 29 CFR 1910.147(c)(6) asks a certification to identify. */
export function InspectionFields({
  values,
  errors,
  currentDate,
  onChange,
}: InspectionFieldsProps): ReactNode {
  const dialogs = useDialogs();
  const { runAction } = useAction();

  async function chooseDate(): Promise<void> {
    const date = await dialogs.showSheet<CalendarDate>({ title: 'Date of inspection' }, (close) => (
      <MonthCalendar selectedDate={values.date} maxDate={currentDate} onSelect={close} />
    ));
    if (date) onChange({ date });
  }

  return (
    <Section title="Lockout inspection" detail="29 CFR 1910.147(c)(6)">
      <Text color="textMuted">
        Watch the procedure in use, and go over each employee’s responsibilities with them.
      </Text>
      <View style={styles.fields}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          {...WRAPPING_INPUT_PROPS}
          label="Machine or equipment"
          value={values.machine}
          error={errors.machine}
          onChangeText={(machine) => onChange({ machine })}
        />
        <PickerField
          label="Date of inspection"
          value={formatCalendarDate(values.date)}
          onPress={() => runAction(chooseDate)}
        />
        {errors.date && (
          <Text role="alert" variant="caption" color="danger">
            {errors.date}
          </Text>
        )}
        <TextField
          multiline
          autoCapitalize="words"
          autoCorrect={false}
          label="Employees included"
          hint="One name on each line."
          value={values.employeeNames}
          error={errors.employeeNames}
          onChangeText={(employeeNames) => onChange({ employeeNames })}
        />
        <TextField
          autoCapitalize="words"
          autoCorrect={false}
          label="Inspector"
          hint="An authorized employee who is not one of those using the procedure."
          value={values.inspectorName}
          error={errors.inspectorName}
          onChangeText={(inspectorName) => onChange({ inspectorName })}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, marginVertical: 4 },
});
