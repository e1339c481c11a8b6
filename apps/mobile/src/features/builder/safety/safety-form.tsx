import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/card';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { DictationNotes, PPE_GROUP_PATH } from '../../voice/dictation-notes';
import { useDraftContent, useDraftSession } from '../draft/draft-session';
import { EnergySourcesEditor } from './energy-sources-editor';
import { PpeEditor } from './ppe-editor';
import { addSafetyNote } from './safety-note-actions';
import { SafetyNoteEditor } from './safety-note-editor';

function SafetyNotesEditor(): ReactNode {
  const session = useDraftSession();
  const dialogs = useDialogs();
  const { generateId } = useServices();
  const notes = useDraftContent((content) => content.safetyNotes);
  const stepIds = useDraftContent((content) => content.steps.map((step) => step.id));
  // A note for the whole SOP gets step number 0, so it sorts first.
  const numberedNotes = notes
    .map((note) => ({ note, stepNumber: stepIds.findIndex((id) => id === note.stepId) + 1 }))
    .sort((left, right) => left.stepNumber - right.stepNumber);

  return (
    <>
      {numberedNotes.map(({ note, stepNumber }) => (
        <SafetyNoteEditor
          key={note.id}
          note={note}
          scopeLabel={stepNumber ? `Step ${stepNumber}` : 'All steps'}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add safety note"
        onPress={() =>
          session.runAction(() => addSafetyNote(session, dialogs, { id: generateId(), stepId: null }))
        }
      />
    </>
  );
}

export function SafetyForm(): ReactNode {
  return (
    <>
      <Section title="Required PPE">
        <PpeEditor />
        <DictationNotes itemPath={PPE_GROUP_PATH} />
      </Section>
      <Section title="Safety notes">
        <SafetyNotesEditor />
      </Section>
      <Section title="Energy sources">
        <EnergySourcesEditor />
      </Section>
    </>
  );
}
