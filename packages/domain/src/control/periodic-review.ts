import { z } from 'zod';

import { formatCalendarDate, type CalendarDate } from '../time';
import { normalizeName } from '../workspace';

export const MAX_FINDINGS_LENGTH = 2000;
export const MAX_INSPECTION_FIELD_LENGTH = 200;
export const MAX_INSPECTED_EMPLOYEE_COUNT = 200;

/** What 29 CFR 1910.147(c)(6)(ii) asks a certification to identify. */
const lockoutInspectionSchema = z.object({
  machine: z.string(),
  date: z.iso.date(),
  employeeNames: z.array(z.string()),
  inspectorName: z.string(),
});
export type LockoutInspection = z.infer<typeof lockoutInspectionSchema>;

export const periodicReviewSchema = z.object({
  outcome: z.enum(['no_change', 'revision_needed']),
  findings: z.string(),
  /** Null unless the SOP is a lockout/tagout procedure. */
  inspection: lockoutInspectionSchema.nullable(),
});
export type PeriodicReview = z.infer<typeof periodicReviewSchema>;

export const PERIODIC_REVIEW_OUTCOME_LABELS: Record<PeriodicReview['outcome'], string> = {
  no_change: 'Reviewed, no change',
  revision_needed: 'Reviewed, needs a revision',
};

/** Returns the inspection's facts and the findings, one a line. */
export function listPeriodicReviewLines({ inspection, findings }: PeriodicReview): string[] {
  const inspectionLines = inspection && [
    `Machine: ${inspection.machine}`,
    `Inspected ${formatCalendarDate(inspection.date)} by ${inspection.inspectorName}`,
    `Employees included: ${inspection.employeeNames.join('; ')}`,
  ];
  return [...(inspectionLines ?? []), ...(findings ? [`Findings: ${findings}`] : [])];
}

export type PeriodicReviewProblem =
  | 'machine_missing'
  | 'machine_too_long'
  | 'date_in_future'
  | 'employees_missing'
  | 'employees_too_long'
  | 'inspector_missing'
  | 'inspector_too_long'
  | 'inspector_is_employee'
  | 'findings_missing'
  | 'findings_too_long';

function listInspectionProblems(
  { machine, date, employeeNames, inspectorName }: LockoutInspection,
  currentDate: CalendarDate,
): PeriodicReviewProblem[] {
  const problems: PeriodicReviewProblem[] = [];
  const isBlank = (text: string): boolean => text.trim() === '';
  const isTooLong = (text: string): boolean => text.length > MAX_INSPECTION_FIELD_LENGTH;
  if (isBlank(machine)) problems.push('machine_missing');
  if (isTooLong(machine)) problems.push('machine_too_long');
  if (date > currentDate) problems.push('date_in_future');
  if (employeeNames.length === 0 || employeeNames.some(isBlank)) problems.push('employees_missing');
  if (employeeNames.length > MAX_INSPECTED_EMPLOYEE_COUNT || employeeNames.some(isTooLong))
    problems.push('employees_too_long');
  if (isBlank(inspectorName)) problems.push('inspector_missing');
  if (isTooLong(inspectorName)) problems.push('inspector_too_long');
  if (employeeNames.map(normalizeName).includes(normalizeName(inspectorName)))
    problems.push('inspector_is_employee');
  return problems;
}

/** Returns why `review` cannot be recorded on `currentDate`. The form and `validateEvent` both call it. */
export function listPeriodicReviewProblems(
  { outcome, findings, inspection }: PeriodicReview,
  currentDate: CalendarDate,
): PeriodicReviewProblem[] {
  const problems = inspection ? listInspectionProblems(inspection, currentDate) : [];
  if (outcome === 'revision_needed' && findings.trim() === '') problems.push('findings_missing');
  if (findings.length > MAX_FINDINGS_LENGTH) problems.push('findings_too_long');
  return problems;
}
