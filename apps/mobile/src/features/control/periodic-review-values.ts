import {
  MAX_FINDINGS_LENGTH,
  MAX_INSPECTED_EMPLOYEE_COUNT,
  MAX_INSPECTION_FIELD_LENGTH,
  type CalendarDate,
  type PeriodicReview,
  type PeriodicReviewProblem,
} from '@sop/domain';

/** The form's fields, as typed. */
export interface PeriodicReviewValues {
  /** Null until the approver has chosen, so that "no change" is never a default. */
  outcome: PeriodicReview['outcome'] | null;
  findings: string;
  machine: string;
  date: CalendarDate;
  /** One name a line. */
  employeeNames: string;
  inspectorName: string;
}

export type PeriodicReviewErrors = Partial<Record<keyof PeriodicReviewValues, string>>;

const TOO_LONG_MESSAGE = `Use at most ${MAX_INSPECTION_FIELD_LENGTH} characters.`;

const PROBLEM_ERRORS: Record<PeriodicReviewProblem, PeriodicReviewErrors> = {
  machine_missing: { machine: 'Name the machine or equipment.' },
  machine_too_long: { machine: TOO_LONG_MESSAGE },
  date_in_future: { date: 'Choose today or an earlier day.' },
  employees_missing: { employeeNames: 'Name at least one employee.' },
  employees_too_long: {
    employeeNames: `Put one name on each line, and at most ${MAX_INSPECTED_EMPLOYEE_COUNT} names.`,
  },
  inspector_missing: { inspectorName: 'Name the inspector.' },
  inspector_too_long: { inspectorName: TOO_LONG_MESSAGE },
  inspector_is_employee: {
    inspectorName: 'The inspector cannot be one of the employees using the procedure.',
  },
  findings_missing: { findings: 'Say what must change.' },
  findings_too_long: { findings: `Use at most ${MAX_FINDINGS_LENGTH} characters.` },
};

export function createPeriodicReview(values: PeriodicReviewValues, isLockout: boolean): PeriodicReview {
  const inspection = {
    machine: values.machine.trim(),
    date: values.date,
    employeeNames: values.employeeNames
      .split(/[\n;]/)
      .map((name) => name.trim())
      .filter(Boolean),
    inspectorName: values.inspectorName.trim(),
  };
  return {
    outcome: values.outcome ?? 'no_change',
    findings: values.findings.trim(),
    inspection: isLockout ? inspection : null,
  };
}

export function createFormErrors(
  { outcome }: PeriodicReviewValues,
  problems: PeriodicReviewProblem[],
): PeriodicReviewErrors {
  return problems.reduce<PeriodicReviewErrors>(
    (errors, problem) => ({ ...errors, ...PROBLEM_ERRORS[problem] }),
    outcome ? {} : { outcome: 'Choose a result.' },
  );
}
