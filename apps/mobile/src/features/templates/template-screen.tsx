import { createSop } from '@sop/client';
import { DOCUMENT_TYPE_LABELS, listUnfilledNames } from '@sop/domain';
import { createTemplateContent, TEMPLATES, type Template } from '@sop/drafting';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClient } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { ContentList } from '../../ui/sop/content-list';
import { SopHeading } from '../../ui/sop/sop-heading';
import { formatCount } from '../../ui/text';
import { AuthorGate } from '../create/author-gate';
import { openNewDraft } from '../create/open-new-draft';
import { NotFoundScreen } from '../navigation/not-found-screen';

function TemplatePreview({ template }: { template: Template }): ReactNode {
  const client = useClient();
  const { runAction, isBusy } = useAction();
  const [content] = useState(() => createTemplateContent(template, client.generateId));
  const counts = [
    formatCount(content.steps.length, 'step'),
    formatCount(listUnfilledNames(content).length, 'blank'),
  ];
  return (
    <Screen
      footer={
        <Button
          label="Use this template"
          isBusy={isBusy}
          onPress={() => runAction(async () => openNewDraft(await createSop(client, content)))}
          style={styles.button}
        />
      }
    >
      <ScreenHeader title={DOCUMENT_TYPE_LABELS[template.documentType]} />
      <ContentList
        content={content}
        header={
          <>
            <SopHeading reference={['Template', ...counts].join(' · ')} title={content.title} />
            <Banner
              tone="neutral"
              icon={Info}
              title="A starting point. Check its steps, hazards and PPE against your own equipment."
            />
          </>
        }
      />
    </Screen>
  );
}

export function TemplateScreen(): ReactNode {
  const { documentType } = useLocalSearchParams<{ documentType: string }>();
  const template = TEMPLATES.find((candidate) => candidate.documentType === documentType);
  if (!template) return <NotFoundScreen />;
  return (
    <AuthorGate title="Template">
      <TemplatePreview key={documentType} template={template} />
    </AuthorGate>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
