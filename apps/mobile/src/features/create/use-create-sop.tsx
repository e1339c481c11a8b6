import { createSop } from '@sop/client';
import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES, type DocumentType } from '@sop/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Chip, ChipGroup } from '../../ui/chip';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { DOCUMENT_TYPE_ICONS } from '../../ui/sop/badges';
import { routes } from '../navigation/routes';
import { CreateOptions, SourceOptions, type CreateMethod, type SourcePath } from './create-options';

type CreateChoice = { method: CreateMethod; documentType: DocumentType } | { path: SourcePath };

function CreateChooser({ onChoose }: { onChoose(choice: CreateChoice): void }): ReactNode {
  const [documentType, setDocumentType] = useState<DocumentType>('lockout_tagout');
  return (
    <>
      <ChipGroup>
        {DOCUMENT_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={DOCUMENT_TYPE_LABELS[type]}
            isSelected={type === documentType}
            onPress={() => setDocumentType(type)}
          />
        ))}
      </ChipGroup>
      <CreateOptions onChoose={(method) => onChoose({ method, documentType })} />
      <SourceOptions onChoose={(path) => onChoose({ path })} />
    </>
  );
}

/** Returns a function that asks for the document type, and for `method` if it is not given, then opens a new draft. */
export function useCreateSop(): (method?: CreateMethod) => void {
  const client = useClient();
  const dialogs = useDialogs();
  const { runAction } = useAction();

  async function askForChoice(method?: CreateMethod): Promise<CreateChoice | undefined> {
    if (!method)
      return dialogs.showSheet({ title: 'New SOP' }, (close) => <CreateChooser onChoose={close} />);
    return dialogs.choose({
      title: 'What kind of procedure?',
      choices: DOCUMENT_TYPES.map((documentType) => ({
        value: { method, documentType },
        label: DOCUMENT_TYPE_LABELS[documentType],
        icon: DOCUMENT_TYPE_ICONS[documentType],
      })),
    });
  }

  return (method) =>
    runAction(async () => {
      const choice = await askForChoice(method);
      if (!choice) return;
      if ('path' in choice) return router.push(choice.path);
      const sopId = await createSop(client, { documentType: choice.documentType });
      router.push(routes[choice.method](sopId));
    });
}
