import { DOCUMENT_TYPE_LABELS } from '@sop/domain';
import { TEMPLATES } from '@sop/drafting';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../ui/list';
import { Screen, ScreenHeader, ScreenScroll } from '../../ui/screen';
import { DOCUMENT_TYPE_ICONS } from '../../ui/sop/badges';
import { Text } from '../../ui/text';
import { AuthorGate } from '../create/author-gate';
import { routes } from '../navigation/routes';

export function TemplatesScreen(): ReactNode {
  return (
    <AuthorGate title="Templates">
      <Screen>
        <ScreenHeader title="Templates" />
        <ScreenScroll>
          <Text color="textMuted">
            Each has the usual steps in their order, with blanks for what only your plant knows.
          </Text>
          <ListGroup>
            {TEMPLATES.map(({ documentType, summary }) => (
              <ListRow
                key={documentType}
                icon={DOCUMENT_TYPE_ICONS[documentType]}
                title={DOCUMENT_TYPE_LABELS[documentType]}
                description={summary}
                onPress={() => router.navigate(routes.template(documentType))}
              />
            ))}
          </ListGroup>
        </ScreenScroll>
      </Screen>
    </AuthorGate>
  );
}
