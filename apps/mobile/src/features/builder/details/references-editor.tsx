import type { ContentUpdate } from '@sop/client';
import {
  appendItem,
  createReference,
  parseWebUrl,
  removeItem,
  updateItem,
  type Photo,
  type Reference,
} from '@sop/domain';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import LinkIcon from 'lucide-react-native/icons/link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { Chip, ChipGroup } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { DraftField, VERBATIM_INPUT_PROPS, WRAPPING_INPUT_PROPS } from '../draft/draft-field';
import { requestFocus, useDraftContent, useDraftSession } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';
import { PhotoProgress, PhotoSlot } from '../draft/photo-slot';
import { usePhotoMenu, type PhotoTarget } from '../draft/use-photo-menu';

const KIND_TEXTS = {
  photo: { name: 'Photo', icon: Camera, titleLabel: 'Caption' },
  link: { name: 'Link', icon: LinkIcon, titleLabel: 'Link label' },
  document: { name: 'Document', icon: FileText, titleLabel: 'Document title' },
} satisfies Record<Reference['kind'], unknown>;

function AddressField({ reference: { id, url } }: { reference: Reference }): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = url.trim() !== '' && parseWebUrl(url) === null;
  return (
    <DraftField
      {...VERBATIM_INPUT_PROPS}
      inputKey={`${id}.url`}
      label="Web address"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      value={url}
      error={
        isInvalid && !isFocused ? 'It will open only if it starts with https:// and has no spaces.' : null
      }
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      createUpdate={(text) => (content) => updateItem(content, 'references', id, { url: text })}
    />
  );
}

const ReferenceEditor = memo(function ReferenceEditor({ reference }: { reference: Reference }): ReactNode {
  const { id, kind, title, photo } = reference;
  const { name, icon, titleLabel } = KIND_TEXTS[kind];
  const { editor } = useDraftSession();
  const { openPhotoMenu, openMarkup, isStoringPhoto } = usePhotoMenu();
  const createUpdate =
    (values: Partial<Reference>): ContentUpdate =>
    (content) =>
      updateItem(content, 'references', id, values);
  const photoTarget: PhotoTarget = {
    title: 'Reference photo',
    photo,
    createUpdate: (newPhoto) => createUpdate({ photo: newPhoto }),
  };

  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={icon} size={20} color="primary" />
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        {kind === 'photo' && (
          <IconButton
            icon={Camera}
            color="textMuted"
            label="Change reference photo"
            onPress={() => openPhotoMenu(photoTarget)}
          />
        )}
        <IconButton
          icon={Trash2}
          color="textMuted"
          label={`Delete reference ${title || name}`}
          onPress={() =>
            editWithUndoToast(editor, 'Reference deleted', (content) => removeItem(content, 'references', id))
          }
        />
      </View>
      <PhotoSlot
        photo={photo}
        label={title || 'Reference photo'}
        isStoring={isStoringPhoto}
        onMarkUp={() => openMarkup(photoTarget)}
      />
      {kind === 'link' && <AddressField reference={reference} />}
      <DraftField
        {...WRAPPING_INPUT_PROPS}
        inputKey={id}
        label={titleLabel}
        value={title}
        createUpdate={(text) => createUpdate({ title: text })}
      />
    </Card>
  );
});

export function ReferencesEditor(): ReactNode {
  const session = useDraftSession();
  const { generateId } = useServices();
  const references = useDraftContent((content) => content.references);
  const { openPhotoMenu, isStoringPhoto } = usePhotoMenu();

  function addTextReference(kind: 'link' | 'document'): void {
    const id = generateId();
    session.editor.edit((content) => appendItem(content, 'references', createReference({ id, kind })));
    requestFocus(session, kind === 'link' ? `${id}.url` : id);
  }

  function addPhotoReference(): void {
    const createUpdate =
      (photo: Photo | null): ContentUpdate =>
      (content) =>
        appendItem(content, 'references', createReference({ id: generateId(), kind: 'photo', photo }));
    openPhotoMenu({ title: 'Reference photo', photo: null, createUpdate });
  }

  return (
    <Section title="References">
      {references.length === 0 && (
        <Text color="textMuted">Add a nameplate, a drawing, a manual or a related procedure.</Text>
      )}
      {references.map((reference) => (
        <ReferenceEditor key={reference.id} reference={reference} />
      ))}
      {isStoringPhoto && <PhotoProgress />}
      <ChipGroup>
        {(['photo', 'link', 'document'] as const).map((kind) => (
          <Chip
            key={kind}
            icon={KIND_TEXTS[kind].icon}
            label={KIND_TEXTS[kind].name}
            accessibilityLabel={`Add ${kind} reference`}
            onPress={() => (kind === 'photo' ? addPhotoReference() : addTextReference(kind))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginRight: -8 },
  name: { flex: 1, marginLeft: 10 },
});
