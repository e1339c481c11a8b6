import { getApprovedRevisionView, recordPeriodicReview, type RevisionView } from '@sop/client';
import {
  getCalendarDate,
  hasPermission,
  isJsonEqual,
  listPeriodicReviewProblems,
  type PeriodicReview,
} from '@sop/domain';
import { useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState, type ReactNode } from 'react';

import { QueryFallbackScreen, RoleMissingScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useClientQuery } from '../../data/use-client-query';
import { useCurrentTime } from '../../data/use-current-time';
import { usePermission } from '../../data/use-permission';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ChoiceList, type Choice } from '../../ui/dialogs/choice-list';
import { GuardedHeader } from '../../ui/guarded-header';
import { navigateBack, Screen, ScreenScroll } from '../../ui/screen';
import { RevisionHeading } from '../../ui/sop/revision-heading';
import { SuspensionBanner } from '../../ui/sop/suspension-banner';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { startNewRevision } from '../sop-detail/revision-actions';
import { useActionContext } from '../sop-detail/use-action-context';
import { InspectionFields } from './inspection-fields';
import { createFormErrors, createPeriodicReview, type PeriodicReviewValues } from './periodic-review-values';

const TITLE = 'Record review';

function listOutcomeChoices({ revision }: RevisionView): Choice<PeriodicReview['outcome']>[] {
  const revisionChoice = {
    value: 'revision_needed',
    icon: FilePlus,
    label: 'Needs a revision',
    description: 'It stays due until a new revision is approved',
  } as const;
  if (revision.suspension) return [revisionChoice];
  const description = `Rev ${revision.number} is still correct`;
  return [
    { value: 'no_change', icon: BadgeCheck, label: 'Reviewed, no change', description },
    revisionChoice,
  ];
}

function PeriodicReviewForm({ view }: { view: RevisionView }): ReactNode {
  const { sopId, state, revision, content } = view;
  const context = useActionContext(view);
  const { client, dialogs, member } = context;
  const { runAction, isBusy } = useAction();
  const currentDate = getCalendarDate(useCurrentTime());
  const [initialValues] = useState<PeriodicReviewValues>({
    outcome: null,
    findings: '',
    machine: content.equipment,
    date: currentDate,
    employeeNames: '',
    inspectorName: member.displayName,
  });
  const [values, setValues] = useState(initialValues);
  const [outcomeRevisionId, setOutcomeRevisionId] = useState(revision.id);
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);
  const changeValues = (changes: Partial<PeriodicReviewValues>): void =>
    setValues((current) => ({ ...current, ...changes }));
  // A result applies to the revision that the approver saw, so a sync that brings a newer one asks again.
  if (outcomeRevisionId !== revision.id) {
    setOutcomeRevisionId(revision.id);
    changeValues({ outcome: null });
  }

  const isLockout = content.documentType === 'lockout_tagout';
  const review = createPeriodicReview(values, isLockout);
  const errors = createFormErrors(values, listPeriodicReviewProblems(review, currentDate));
  const shownErrors = isSubmitAttempted ? errors : {};
  const isEdited = !isJsonEqual(values, initialValues);
  const isStartingRevision =
    values.outcome === 'revision_needed' && !state.openRevision && hasPermission(member, 'editDrafts');

  const confirmDiscard = (): Promise<boolean> =>
    dialogs.confirm({
      title: 'Discard this review?',
      message: 'Nothing has been recorded yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });

  async function submitReview(): Promise<void> {
    setIsSubmitAttempted(true);
    if (Object.keys(errors).length > 0 || !(await context.requireName())) return;
    await recordPeriodicReview(client, sopId, revision.id, review);
    showToast(context.isTeam ? 'Review saved. It counts once it has synced.' : 'Review recorded');
    navigateBack();
    if (isStartingRevision) await startNewRevision(context);
  }

  return (
    <Screen>
      <GuardedHeader title={TITLE} backKind="close" hasChanges={isEdited} confirmDiscard={confirmDiscard} />
      <ScreenScroll>
        <RevisionHeading view={view} />
        <SuspensionBanner revision={revision} />
        {isLockout && (
          <InspectionFields
            values={values}
            errors={shownErrors}
            currentDate={currentDate}
            onChange={changeValues}
          />
        )}
        <Section title="Result">
          <ChoiceList
            choices={listOutcomeChoices(view).map((choice) => ({
              ...choice,
              isSelected: choice.value === values.outcome,
            }))}
            onChoose={(outcome) => changeValues({ outcome })}
          />
          {shownErrors.outcome && (
            <Text role="alert" variant="caption" color="danger">
              {shownErrors.outcome}
            </Text>
          )}
          <TextField
            multiline
            label="Findings"
            placeholder="What you found, and what was corrected"
            hint={values.outcome === 'revision_needed' ? undefined : 'Optional.'}
            value={values.findings}
            error={shownErrors.findings}
            onChangeText={(findings) => changeValues({ findings })}
          />
        </Section>
        {Object.keys(shownErrors).length > 0 ? (
          <Text color="danger">Nothing is recorded yet. Correct what is marked above.</Text>
        ) : (
          <Text color="textMuted">
            {`${member.displayName && `Signing as ${member.displayName}. `}The record cannot be changed later.`}
          </Text>
        )}
        {/* The signature follows what it signs, as on paper. */}
        <Button
          label={isStartingRevision ? 'Sign and start revision' : 'Sign and record'}
          icon={CalendarCheck}
          isBusy={isBusy}
          onPress={() => runAction(submitReview)}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function PeriodicReviewScreen(): ReactNode {
  const { sopId } = useLocalSearchParams<{ sopId: string }>();
  const query = useClientQuery(['approvedRevision', sopId], (client) =>
    getApprovedRevisionView(client, sopId),
  );
  if (!usePermission('approve'))
    return <RoleMissingScreen title={TITLE} message="Approvers and owners record periodic reviews." />;
  if (!query.isSuccess) return <QueryFallbackScreen query={query} title={TITLE} />;
  return <PeriodicReviewForm view={query.data} />;
}
