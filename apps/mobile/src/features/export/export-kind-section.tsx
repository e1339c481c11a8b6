import type { SopContent } from '@sop/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Section } from '../../ui/card';
import { ChoiceList, type Choice } from '../../ui/dialogs/choice-list';
import { Text } from '../../ui/text';
import type { ExportKind } from './export-revision';

const KIND_CHOICES: Choice<ExportKind>[] = [
  { value: 'procedure', icon: FileText, label: 'Full procedure', description: 'Every section' },
  {
    value: 'placard',
    icon: Lock,
    label: 'Lockout placard',
    description: 'Energy sources with photos, then the steps',
  },
];

export function canExportPlacard({ energySources }: SopContent): boolean {
  return energySources.length > 0;
}

interface ExportKindSectionProps {
  content: SopContent;
  kind: ExportKind;
  onChange(kind: ExportKind): void;
}

export function ExportKindSection({ content, kind, onChange }: ExportKindSectionProps): ReactNode {
  if (canExportPlacard(content))
    return (
      <Section title="Document">
        <ChoiceList
          choices={KIND_CHOICES.map((choice) => ({ ...choice, isSelected: choice.value === kind }))}
          onChoose={onChange}
        />
      </Section>
    );
  if (content.documentType !== 'lockout_tagout') return null;
  return (
    <Text variant="caption" color="textMuted">
      This revision lists no energy sources, so it has no lockout placard.
    </Text>
  );
}
