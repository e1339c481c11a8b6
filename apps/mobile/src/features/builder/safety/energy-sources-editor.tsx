import type { ContentUpdate } from '@sop/client';
import {
  addEnergySource,
  ENERGY_TYPE_LABELS,
  ENERGY_TYPES,
  formatEnergySourceLabel,
  getItemPath,
  removeItem,
  setEnergyType,
  updateItem,
  type EnergySource,
  type EnergyType,
} from '@sop/domain';
import Camera from 'lucide-react-native/icons/camera';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/services-context';
import { Button, IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useDialogs, type Dialogs } from '../../../ui/dialogs/use-dialogs';
import { Icon } from '../../../ui/icon';
import { StepNumber } from '../../../ui/sop/step-number';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { DictationNotes } from '../../voice/dictation-notes';
import { DraftField, VERBATIM_INPUT_PROPS, WRAPPING_INPUT_PROPS } from '../draft/draft-field';
import { requestFocus, useDraftContent, useDraftSession } from '../draft/draft-session';
import { editWithUndoToast } from '../draft/edit-toasts';
import { FieldGrid } from '../draft/field-grid';
import { PhotoSlot } from '../draft/photo-slot';
import { usePhotoMenu, type PhotoTarget } from '../draft/use-photo-menu';
import { HintBadges } from '../hints/hint-badges';

// No placeholder is an example value, which could be mistaken for this machine's.
const TEXT_FIELDS = [
  // A capital would turn "mbar" into "Mbar".
  { name: 'magnitude', label: 'Magnitude', placeholder: 'Amount and unit', autoCapitalize: 'none' },
  { name: 'isolationPoint', label: 'Isolation point', placeholder: 'Device, tag and location' },
  { name: 'method', label: 'Method', placeholder: 'How to isolate and lock it' },
  { name: 'verification', label: 'Verification', placeholder: 'How to prove it is isolated' },
] as const;

function chooseEnergyType(dialogs: Dialogs, currentType?: EnergyType): Promise<EnergyType | undefined> {
  return dialogs.choose({
    title: 'Type of energy',
    choices: ENERGY_TYPES.map((type) => ({
      value: type,
      label: ENERGY_TYPE_LABELS[type],
      isSelected: currentType && type === currentType,
    })),
  });
}

const EnergySourceEditor = memo(function EnergySourceEditor({ source }: { source: EnergySource }): ReactNode {
  const { editor, runAction } = useDraftSession();
  const dialogs = useDialogs();
  const { openPhotoMenu, openMarkup, isStoringPhoto } = usePhotoMenu();
  const sourceLabel = formatEnergySourceLabel(source);
  const createUpdate =
    (values: Partial<EnergySource>): ContentUpdate =>
    (content) =>
      updateItem(content, 'energySources', source.id, values);
  const photoTarget: PhotoTarget = {
    title: `Photo of ${sourceLabel}`,
    photo: source.photo,
    createUpdate: (photo) => createUpdate({ photo }),
  };

  async function changeType(): Promise<void> {
    const type = await chooseEnergyType(dialogs, source.type);
    if (!type) return;
    editWithUndoToast(editor, `${sourceLabel} has a new label. Check the steps that name it.`, (content) =>
      setEnergyType(content, source.id, type),
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          aria-label={`Type of ${sourceLabel}: ${ENERGY_TYPE_LABELS[source.type]}`}
          onPress={() => runAction(changeType)}
          style={styles.typeButton}
        >
          <View>
            <StepNumber value={sourceLabel} />
          </View>
          <Text variant="heading" style={styles.typeName}>
            {ENERGY_TYPE_LABELS[source.type]}
          </Text>
          <Icon icon={ChevronDown} size={18} color="textMuted" />
        </Touchable>
        <IconButton
          icon={Camera}
          color="textMuted"
          label={`${source.photo ? 'Change' : 'Add'} photo of ${sourceLabel}`}
          onPress={() => openPhotoMenu(photoTarget)}
        />
        <IconButton
          icon={Trash2}
          color="textMuted"
          label={`Delete ${sourceLabel}`}
          onPress={() =>
            editWithUndoToast(editor, `${sourceLabel} deleted`, (content) =>
              removeItem(content, 'energySources', source.id),
            )
          }
        />
      </View>
      <HintBadges
        isShown={({ kind, subject }) => kind === 'source_not_isolated' && subject === sourceLabel}
        style={styles.hints}
      />
      <FieldGrid rowGap={10}>
        {TEXT_FIELDS.map(({ name, ...fieldProps }) => (
          <DraftField
            key={name}
            {...VERBATIM_INPUT_PROPS}
            {...WRAPPING_INPUT_PROPS}
            {...fieldProps}
            inputKey={`${source.id}.${name}`}
            aria-label={`${fieldProps.label} of ${sourceLabel}`}
            value={source[name]}
            createUpdate={(text) => createUpdate({ [name]: text })}
          />
        ))}
      </FieldGrid>
      <DictationNotes itemPath={getItemPath('energySources', source.id)} />
      <PhotoSlot
        photo={source.photo}
        label={photoTarget.title}
        isStoring={isStoringPhoto}
        onMarkUp={() => openMarkup(photoTarget)}
      />
    </Card>
  );
});

export function EnergySourcesEditor(): ReactNode {
  const session = useDraftSession();
  const { generateId } = useServices();
  const dialogs = useDialogs();
  const sources = useDraftContent((content) => content.energySources);

  async function addSource(): Promise<void> {
    const type = await chooseEnergyType(dialogs);
    if (!type) return;
    const id = generateId();
    session.editor.edit((content) => addEnergySource(content, id, type));
    requestFocus(session, `${id}.magnitude`);
  }

  return (
    <>
      {sources.map((source) => (
        <EnergySourceEditor key={source.id} source={source} />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add energy source"
        onPress={() => session.runAction(addSource)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -6, marginBottom: -4, marginRight: -10 },
  typeButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  hints: { marginVertical: -10 },
  typeName: { flexShrink: 1, marginLeft: 2 },
});
