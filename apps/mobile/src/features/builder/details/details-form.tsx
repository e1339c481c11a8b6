import { addCategory, changeDocumentType } from '@sop/client';
import {
  DOCUMENT_TYPE_LABELS,
  DOCUMENT_TYPES,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  type Category,
} from '@sop/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useClient } from '../../../data/client-provider';
import { useWorkspace } from '../../../data/use-client-query';
import { usePermission } from '../../../data/use-permission';
import type { Choice } from '../../../ui/dialogs/choice-list';
import { useDialogs } from '../../../ui/dialogs/use-dialogs';
import { DOCUMENT_TYPE_ICONS } from '../../../ui/sop/badges';
import { promptForCategoryName } from '../../settings/prompt-for-category';
import { DictationNotes } from '../../voice/dictation-notes';
import { RecordingsRow } from '../../voice/recordings-row';
import { useBuilderViewStore } from '../builder-view';
import { ContentField, DraftField, VERBATIM_INPUT_PROPS, WRAPPING_INPUT_PROPS } from '../draft/draft-field';
import { useDraftContent, useDraftSession } from '../draft/draft-session';
import { FieldGrid } from '../draft/field-grid';
import { CodeField } from './code-field';
import { PickerField } from './picker-field';
import { ReferencesEditor } from './references-editor';
import { ReviewIntervalField } from './review-interval-field';
import { TagsField } from './tags-field';

const TITLE_COUNTER_THRESHOLD = 100;
/** Keeps the notes closer to their own field than to the next. */
const DICTATION_STYLE = { marginTop: -10 };
const NEW_CATEGORY_CHOICE: Choice<'new'> = { value: 'new', label: 'New category', icon: Plus };

function TitleField(): ReactNode {
  const title = useDraftContent((content) => content.title);
  const isSubmitAttempted = useStore(useBuilderViewStore(), (view) => view.isSubmitAttempted);
  const [isFocused, setIsFocused] = useState(false);
  const isFinished = isSubmitAttempted || (title !== '' && !isFocused);
  const isTooShort = title.trim().length < MIN_TITLE_LENGTH;
  return (
    <DraftField
      {...WRAPPING_INPUT_PROPS}
      inputKey="title"
      label="Title"
      placeholder="Name the equipment and the job"
      value={title}
      maxLength={MAX_TITLE_LENGTH}
      hint={
        title.length >= TITLE_COUNTER_THRESHOLD
          ? `${title.length} of ${MAX_TITLE_LENGTH} characters`
          : undefined
      }
      error={isFinished && isTooShort ? `Enter a title of at least ${MIN_TITLE_LENGTH} characters.` : null}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      createUpdate={(text) => (content) => ({ ...content, title: text.replace(/[\r\n]+/g, ' ') })}
    />
  );
}

function DocumentTypeField(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { editor, runAction } = useDraftSession();
  const documentType = useDraftContent((content) => content.documentType);

  async function chooseDocumentType(): Promise<void> {
    const chosenType = await dialogs.choose({
      title: 'Document type',
      choices: DOCUMENT_TYPES.map((type) => ({
        value: type,
        label: DOCUMENT_TYPE_LABELS[type],
        icon: DOCUMENT_TYPE_ICONS[type],
        isSelected: type === documentType,
      })),
    });
    if (chosenType) await changeDocumentType(client, editor, chosenType);
  }

  return (
    <PickerField
      label="Document type"
      value={DOCUMENT_TYPE_LABELS[documentType]}
      onPress={() => runAction(chooseDocumentType)}
    />
  );
}

function CategoryField(): ReactNode {
  const client = useClient();
  const dialogs = useDialogs();
  const { categories } = useWorkspace();
  const canAddCategory = usePermission('manageWorkspace');
  const { editor, runAction } = useDraftSession();
  const category = useDraftContent((content) => content.category);
  const setCategory = (value: Category | null): void =>
    editor.edit((content) => ({ ...content, category: value }));

  async function chooseCategory(): Promise<void> {
    const choice = await dialogs.choose<Category | null | 'new'>({
      title: 'Category',
      choices: [
        { value: null, label: 'None', isSelected: category === null },
        ...categories.map((value) => ({ value, label: value.name, isSelected: value.id === category?.id })),
        ...(canAddCategory ? [NEW_CATEGORY_CHOICE] : []),
      ],
    });
    if (choice === 'new')
      await promptForCategoryName(dialogs, '', async (name) => setCategory(await addCategory(client, name)));
    else if (choice !== undefined) setCategory(choice);
  }

  return (
    <PickerField label="Category" value={category?.name ?? null} onPress={() => runAction(chooseCategory)} />
  );
}

export function DetailsForm(): ReactNode {
  return (
    <>
      <TitleField />
      <DictationNotes itemPath="title" style={DICTATION_STYLE} />
      <FieldGrid rowGap={16}>
        <CodeField />
        <DocumentTypeField />
      </FieldGrid>
      <ContentField
        {...VERBATIM_INPUT_PROPS}
        {...WRAPPING_INPUT_PROPS}
        name="equipment"
        label="Equipment"
        placeholder="Name, tag and location"
      />
      <DictationNotes itemPath="equipment" style={DICTATION_STYLE} />
      <ContentField multiline name="purpose" label="Purpose" placeholder="Why this procedure exists" />
      <DictationNotes itemPath="purpose" style={DICTATION_STYLE} />
      <ContentField multiline name="scope" label="Scope" placeholder="Who it is for, and when it applies" />
      <DictationNotes itemPath="scope" style={DICTATION_STYLE} />
      <FieldGrid rowGap={16}>
        <CategoryField />
        <ReviewIntervalField />
      </FieldGrid>
      <TagsField />
      <ReferencesEditor />
      <RecordingsRow />
    </>
  );
}
